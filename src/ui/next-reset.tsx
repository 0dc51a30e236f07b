import type { ReactNode } from 'react';
import { useCurrentMinute, useDayReset } from '@/data/personal/use-game-day';
import { MINUTE_MS, nextResetAfter } from '@/rules/game-day';
import { Text } from './text';

/** How long the game day still lasts. */
export function NextReset(): ReactNode {
  const now = useCurrentMinute();
  const minutes = (nextResetAfter(now, useDayReset()) - now) / MINUTE_MS;
  const hours = Math.floor(minutes / 60);
  return (
    <Text variant="caption" tone="muted">
      {`Next reset in ${hours > 0 ? `${hours} h ` : ''}${minutes % 60} min`}
    </Text>
  );
}
