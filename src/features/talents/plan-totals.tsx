import Crown from 'lucide-react-native/icons/crown';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { entryKey } from '@/schema/entry-key';
import { Badge } from '@/ui/badge';
import { Chip, ChipGroup, ChipStrip } from '@/ui/chip';
import { EntryChip } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { entryPageHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import { useWideWindow } from '@/ui/use-wide-window';
import type { Build } from './build';

/** More than this do not fit on a phone's line. */
const FEW_MATERIALS = 2;

export function PlanTotals({ build: { totals } }: { build: Build }): ReactNode {
  const { points, title, materials } = totals;
  const wide = useWideWindow();
  const [expanded, setExpanded] = useState(false);
  const Materials = wide || expanded ? ChipGroup : ChipStrip;
  return (
    <Column testID="plan totals" style={styles.totals}>
      <Row wrap spread style={styles.line}>
        <Text variant="title" tone="accentText">
          {formatCount(points, 'point')}
        </Text>
        {title === null ? (
          <Badge label="No title needed" />
        ) : (
          <Chip label={`Title: ${title.name}`} icon={Crown} href={entryPageHref(entryKey('titles', title.id))} />
        )}
      </Row>
      {materials.length === 0 ? (
        <Row style={styles.line}>
          <Text tone="muted">No materials needed</Text>
        </Row>
      ) : (
        <Materials label="Materials">
          {!wide && materials.length > FEW_MATERIALS && (
            <Chip
              label={expanded ? 'Show less' : `All ${materials.length}`}
              aria-expanded={expanded}
              onPress={() => setExpanded(!expanded)}
            />
          )}
          {materials.map(({ item, quantity }) => (
            <EntryChip key={item.key} entry={item} label={`${formatNumber(quantity)} × ${item.name}`} />
          ))}
        </Materials>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ totals: { gap: 0 }, line: { minHeight: TOUCH_TARGET } });
