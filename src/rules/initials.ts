/** Two letters for each name: its first two, or if an earlier name has those, its first and the next that is free. */
export function distinctInitials(names: readonly string[]): string[] {
  const taken = new Set<string>();
  return names.map((name) => {
    const [first = '', ...rest] = Array.from(name.replaceAll(' ', ''));
    const choices = rest.map((letter) => first + letter);
    const initials = choices.find((choice) => !taken.has(choice)) ?? choices[0] ?? first;
    taken.add(initials);
    return initials;
  });
}
