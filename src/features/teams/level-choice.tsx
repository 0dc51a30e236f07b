import { type ReactNode, startTransition, useOptimistic } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { Segmented } from '@/ui/segmented';
import { Slider } from '@/ui/slider';
import { levelRange } from './members';

const OPTIONS = [
  { value: 'any', label: 'Every skill' },
  { value: 'level', label: 'At a level' },
] as const;

interface LevelChoiceProps {
  level: number | null;
  /** Where the slider starts. */
  suggested?: number | null;
  onChange: (level: number | null) => void;
}

export function LevelChoice({ suggested, ...props }: LevelChoiceProps): ReactNode {
  // The controls answer at once, and what the level changes follows in the background.
  const [level, show] = useOptimistic(props.level);
  const onChange = (next: number | null): void =>
    startTransition(() => {
      show(next);
      props.onChange(next);
    });
  const range = levelRange(useCatalog().pack.rules);
  return (
    <>
      <Segmented
        label="Skills that count"
        options={OPTIONS}
        value={level === null ? 'any' : 'level'}
        onChange={(choice) => onChange(choice === 'any' ? null : (level ?? suggested ?? range.min))}
      />
      {level !== null && <Slider label="Level" {...range} value={level} onChange={onChange} />}
    </>
  );
}
