const DEFAULT_ROOT_SIZE = 16;

/** Browsers apply their text size setting to rem only. React Native's style types know no unit. */
export function textSize(points: number): number {
  return `${points / DEFAULT_ROOT_SIZE}rem` as unknown as number;
}

// Read once, since asking for a computed style makes the browser restyle the page.
const scale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;

export function textScale(): number {
  return scale;
}
