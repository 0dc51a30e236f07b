export const STAT_KEYS = ['hp', 'atk', 'def', 'spAtk', 'spDef', 'spd'] as const;

export type StatKey = (typeof STAT_KEYS)[number];
export type Stats = Record<StatKey, number>;
