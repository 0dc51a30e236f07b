import { foldWords } from '@/schema/fold';
import type { Row } from '../source/tables';

type ElementRow = Row<'elements'>;

/** Colours that stay apart from each other, each with the words that players expect it for. */
const PALETTE: [color: string, words: string[]][] = [
  ['#ee6a3c', ['fire', 'flame']],
  ['#3f8fe8', ['water', 'sea']],
  ['#57b04c', ['grass', 'plant', 'nature', 'wood']],
  ['#e9c02f', ['electric', 'lightning', 'thunder']],
  ['#6fd0e6', ['ice', 'frost']],
  ['#b3814d', ['earth', 'ground', 'rock', 'stone']],
  ['#46c2a0', ['wind', 'air', 'flying']],
  ['#8460c9', ['dark', 'shadow', 'ghost']],
  ['#f2d9a0', ['light', 'holy']],
  ['#e86aa6', ['psychic', 'fairy']],
  ['#8c9bb0', ['steel', 'metal', 'normal', 'neutral']],
  ['#b455c4', ['poison']],
  ['#c4404a', ['fighting']],
  ['#5560d6', ['dragon']],
  ['#a2b52f', ['bug']],
];

/** Gives an element without a colour the one that its name suggests, or else one that no other element has. */
export function elementColors(elements: ElementRow[]): (element: ElementRow) => string {
  const suggested = (element: ElementRow): string | undefined => {
    const words = foldWords(`${element.id} ${element.name}`);
    return element.color ?? PALETTE.find(([, expected]) => expected.some((word) => words.includes(word)))?.[0];
  };
  const all = PALETTE.map(([color]) => color);
  const taken = new Set(elements.map(suggested));
  const spare = [...all.filter((color) => !taken.has(color)), ...all];
  const unnamed = elements.filter((element) => !suggested(element));
  return (element) => suggested(element) ?? spare[unnamed.indexOf(element) % spare.length] ?? '#8c9bb0';
}
