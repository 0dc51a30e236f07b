import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useCollection } from '@/data/personal/use-collection';
import { useRecords } from '@/data/personal/use-records';
import { type Progress, progressOf } from '@/rules/collection';
import { caughtCreatureRecords, caughtFormRecords } from '@/schema/personal/collection';
import { Notice } from '@/ui/badge';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatChance, formatCount, formatNumber } from '@/ui/format';
import { Card, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export const formatProgress = ({ caught, total }: Progress): string =>
  `${formatNumber(caught)} of ${formatNumber(total)}`;

export function Summary(): ReactNode {
  const { creatures } = useCatalog();
  const { hasAny } = useCollection();
  const caughtCreatures = useRecords(caughtCreatureRecords);
  const caughtForms = useRecords(caughtFormRecords);
  const allForms = creatures.flatMap(({ forms }) => forms);
  const overall = progressOf(creatures, hasAny);
  const usual = progressOf(creatures, ({ id }) => caughtCreatures.has(id));
  const forms = progressOf(allForms, ({ id }) => caughtForms.has(id));
  const removed = caughtCreatures.size - usual.caught + caughtForms.size - forms.caught;
  return (
    <Card>
      <Row wrap spread style={{ alignItems: 'baseline' }}>
        <Text variant="answer" tone="accentText">
          {formatChance(overall.caught / Math.max(1, overall.total))}
        </Text>
        <Text variant="name" role="status">{`${formatProgress(overall)} caught`}</Text>
      </Row>
      <ProgressBar label="Creatures caught" value={overall.caught} max={overall.total} />
      {forms.total > 0 && (
        <Text
          variant="caption"
          tone="muted"
        >{`${formatProgress(forms)} other forms. A creature counts in any form.`}</Text>
      )}
      {removed > 0 && (
        <Notice
          icon={CircleOff}
          label={`${REMOVED_IN_UPDATE}: ${formatCount(removed, 'catch', 'catches')}, kept but not counted.`}
        />
      )}
    </Card>
  );
}
