import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${rx * 2} 0a${rx} ${ry} 0 1 0 ${-rx * 2} 0Z`;
}

/** Closes the right half of an outline with its mirror image. It starts and ends on x = 0, and uses L, Q and C. */
export function symmetric(half: string): string {
  const steps = [...half.matchAll(/([MLQC])([^MLQC]+)/g)].map(([, command, numbers = '']) => ({
    command,
    points: chunk(numbers.trim().split(' ').map(Number), 2),
  }));
  const back = steps.slice(1).map(({ command, points }, index) => {
    const visited = [...points.slice(0, -1).reverse(), steps[index]?.points.at(-1) ?? []];
    return command + visited.map(([x = 0, y]) => `${-x} ${y}`).join(' ');
  });
  return `${half}${back.reverse().join('')}Z`;
}

/** An oval with a scalloped edge: wool, cloud or foliage. */
export function puff(x: number, y: number, rx: number, ry: number, bumps: number): string {
  const at = (step: number, reach: number): string => {
    const angle = (step / bumps) * Math.PI * 2;
    return `${(x + Math.sin(angle) * rx * reach).toFixed(2)} ${(y - Math.cos(angle) * ry * reach).toFixed(2)}`;
  };
  const bulge = 1 + 2.9 / bumps;
  const curves = range(bumps).map((step) => `C${at(step + 0.6, bulge)} ${at(step + 1.4, bulge)} ${at(step + 1.5, 1)}`);
  return `M${at(0.5, 1)}${curves.join('')}Z`;
}

export interface Placing {
  x?: number;
  y?: number;
  /** Degrees clockwise. */
  turn?: number;
  size?: number;
}

export function place({ x = 0, y = 0, turn = 0, size = 1 }: Placing, ...drawing: string[]): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${size})">${drawing.join('')}</g>`;
}

export function flipped(...drawing: string[]): string {
  return `<g transform="scale(-1 1)">${drawing.join('')}</g>`;
}

/** The drawing and its mirror image. */
export function pair(...drawing: string[]): string {
  return flipped(...drawing) + drawing.join('');
}

export function flat(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function stroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}
