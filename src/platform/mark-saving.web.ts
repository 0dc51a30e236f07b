import type * as contract from './mark-saving';

export const markSaving: typeof contract.markSaving = (isSaving) =>
  void document.documentElement.toggleAttribute('data-saving', isSaving);
