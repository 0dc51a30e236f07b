import type { EntryRef } from './entry-key';

export interface Egg {
  id: string;
  name: string;
  description: string | null;
  patsPerDay: number | null;
  podEffects: string | null;
  hatches: { creatureId: string; weight: number }[];
  icon: string | null;
}

export interface Title {
  id: string;
  name: string;
  /** A higher rank is earned later. */
  rank: number;
}

export interface TalentNode {
  id: string;
  /** Unique among all talents; the number that share links carry. Null when the pack gives none. */
  linkCode: number | null;
  name: string;
  description: string | null;
  /** Grid position: one unit is one column or row, and y grows downwards. */
  x: number;
  y: number;
  /** Ids of nodes in the same tree, all of which must be taken first. */
  requires: string[];
  points: number;
  title: Title | null;
  costs: { item: EntryRef; quantity: number }[];
  icon: string | null;
}

export interface TalentTree {
  id: string;
  name: string;
  description: string | null;
  nodes: TalentNode[];
}
