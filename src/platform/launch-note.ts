/** What the last launch saw, to draw the first screen with while the databases open. Only the web keeps one. */
export interface LaunchNote<Value> {
  last: Value | null;
  keep: (value: Value | null) => void;
}

export function launchNote<Value>(_name: string): LaunchNote<Value> {
  return { last: null, keep: () => {} };
}
