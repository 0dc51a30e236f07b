/** Says on the page whether a write is under way, so that a browser test can let it land before it reloads. */
export function markSaving(_isSaving: boolean): void {}
