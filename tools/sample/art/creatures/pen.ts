import { flat, stroke } from '../paths';
import { darker, lighter, mix } from '../svg';

export type Slot =
  | 'head'
  | 'eyes'
  | 'mouth'
  | 'mark'
  | 'ears'
  | 'horns'
  | 'crest'
  | 'mane'
  | 'tail'
  | 'wings'
  | 'back'
  | 'coat';

export interface Look {
  plan: string;
  /** Coat, belly and accent. */
  colors: string[];
  parts: Partial<Record<Slot, string>>;
  stage: number;
}

/** Draws one part around its own origin. */
export type Part = (pen: Pen) => string;

const OUTLINE = 4;

/** Draws in one creature's colours, in the house style: an ink outline and one band of shadow under each shape. */
export class Pen {
  readonly coat: string;
  readonly belly: string;
  readonly accent: string;
  /** The coat on the far side of the body. */
  readonly shadow: string;
  readonly glow: string;
  readonly ink: string;
  private readonly clips = new Map<string, number>();

  constructor(readonly look: Look) {
    [this.coat = '', this.belly = '', this.accent = ''] = look.colors;
    this.shadow = darker(this.coat, 0.3);
    this.glow = lighter(this.accent, 0.6);
    this.ink = mix(this.coat, '#170f33', 0.84);
  }

  /** The clip paths that the shapes drawn so far refer to. */
  definitions(): string {
    return [...this.clips].map(([path, id]) => `<clipPath id="c${id}"><path d="${path}"/></clipPath>`).join('');
  }

  /** Markings are cut to the outline. An open path leaves its last side without ink, to join a limb to a body. */
  shape(path: string, color: string, ...markings: string[]): string {
    if (!this.clips.has(path)) this.clips.set(path, this.clips.size);
    const shade = `<path transform="translate(0 -7)" d="M-300-300H300V300H-300Z${path}" fill-rule="evenodd" fill="#3a2378" opacity=".2"/>`;
    const inside = `<g clip-path="url(#c${this.clips.get(path)})">${markings.join('')}${shade}</g>`;
    return flat(path, color) + inside + this.line(path);
  }

  /** An outlined shape too small for shading. */
  chip(path: string, color: string, ...markings: string[]): string {
    return flat(path, color) + markings.join('') + this.line(path, 3.4);
  }

  /** A thick outlined stroke: a tentacle, an antler, a coil. */
  tube(path: string, color: string, width: number): string {
    return stroke(path, this.ink, width + OUTLINE * 2) + stroke(path, color, width);
  }

  line(path: string, width = OUTLINE): string {
    return stroke(path, this.ink, width);
  }

  /** Draws whichever of the parts this creature has in the slot. */
  part(slot: Slot, parts: Record<string, Part>, fallback?: string): string {
    const name = this.look.parts[slot] ?? fallback;
    if (name === undefined) return '';
    const part = parts[name];
    if (!part) throw new Error(`No ${slot} is called "${name}".`);
    return part(this);
  }
}
