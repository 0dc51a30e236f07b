/** Matches when every field that is stated matches. */
export interface PodBonus {
  bonus: number;
  activityId: string | null;
  elementId: string | null;
}

export interface Pod {
  id: string;
  name: string;
  /** Null for a pod that always catches. */
  multiplier: number | null;
  bonuses: PodBonus[];
  icon: string | null;
}

export interface Activity {
  id: string;
  name: string;
  multiplier: number;
}

/** A learnable skill with an element and a power above 0. */
export interface Attack {
  skillId: string;
  skillName: string;
  elementId: string;
  /** Null when the pack does not say when it is learnt. */
  level: number | null;
}
