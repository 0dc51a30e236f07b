export type TabTopic = 'personal' | 'pack';

/** A phone app has no other tabs. */
export function tellOtherTabs(_topic: TabTopic): void {}

/** Returns the function that stops listening. */
export function listenToOtherTabs(_topic: TabTopic, _listener: () => void): () => void {
  return () => {};
}
