import type { Effectiveness } from '@/rules/matchups';

export const EFFECTIVENESS_WORDS: Record<Effectiveness, string> = {
  super: 'Super-effective',
  effective: 'Effective',
  neutral: 'Neutral',
  resisted: 'Resisted',
  immune: 'Immune',
};
