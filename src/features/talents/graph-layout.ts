import { sortBy } from 'es-toolkit/array';
import type { Point } from '@/schema/map-index';
import type { TalentNode, TalentTree } from '@/schema/planners';

export interface PlacedNode extends Point {
  node: TalentNode;
}

export interface GraphLayout {
  width: number;
  height: number;
  cell: { width: number; height: number };
  /** In reading order, which is the keyboard's too. Each point is the middle of the node's disc. */
  nodes: PlacedNode[];
  /** The nodes from which an edge leads to each node. */
  sources: Map<PlacedNode, PlacedNode[]>;
}

export const DISC = 56;
/** From the top of a cell to the middle of its disc. */
export const DISC_MIDDLE = 8 + DISC / 2;

const MARGIN = 8;

export const inReadingOrder = ({ nodes }: TalentTree): TalentNode[] => sortBy(nodes, ['y', 'x']);

/** Cells grow with the text size, so that names keep their room. */
export function layOut(tree: TalentTree, textScale: number): GraphLayout {
  const nodes = inReadingOrder(tree);
  const cell = { width: Math.round(92 * Math.max(1, textScale)), height: Math.round(84 + 36 * Math.max(1, textScale)) };
  const left = Math.min(...nodes.map(({ x }) => x));
  const top = Math.min(...nodes.map(({ y }) => y));
  const placed = nodes.map((node) => ({
    node,
    x: MARGIN + (node.x - left + 0.5) * cell.width,
    y: MARGIN + (node.y - top) * cell.height + DISC_MIDDLE,
  }));
  const byId = new Map(placed.map((each) => [each.node.id, each]));
  return {
    width: Math.max(0, ...placed.map(({ x }) => x)) + cell.width / 2 + MARGIN,
    height: Math.max(0, ...placed.map(({ y }) => y)) + cell.height - DISC_MIDDLE + MARGIN,
    cell,
    nodes: placed,
    sources: new Map(placed.map((to) => [to, to.node.requires.flatMap((id) => byId.get(id) ?? [])])),
  };
}
