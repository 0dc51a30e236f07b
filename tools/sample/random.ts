import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** An item that must exist. An index past the end wraps around. */
export function nth<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('The sample pack drew from an empty list.');
  return item;
}

/** One named stream of a seed. Streams are independent, so a change to one table leaves the others as they were. */
export class Random {
  readonly next: () => number;

  constructor(seed: number, stream: string) {
    this.next = randomLcg(createHash('sha256').update(`${seed}/${stream}`).digest().readUInt32BE());
  }

  between(min: number, max: number): number {
    return min + this.next() * (max - min);
  }

  /** Both ends included. */
  int(min: number, max: number): number {
    return Math.floor(this.between(min, max + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return nth(items, this.int(0, items.length - 1));
  }

  /** Up to `count` different items, in random order. */
  sample<T>(items: readonly T[], count: number): T[] {
    const left = [...items];
    const drawn: T[] = [];
    while (drawn.length < count && left.length > 0) drawn.push(...left.splice(this.int(0, left.length - 1), 1));
    return drawn;
  }

  /** Picks one of the templates, then one choice from each `{this|that}` in it. */
  phrase(...templates: string[]): string {
    return this.pick(templates).replace(/\{([^}]*)\}/g, (_, choices: string) => this.pick(choices.split('|')));
  }
}
