import Crown from 'lucide-react-native/icons/crown';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useRamp } from '@/platform/use-ramp';
import type { Cost, TalentTotals } from '@/rules/talents';
import { entryKey } from '@/schema/entry-key';
import { Badge } from '@/ui/badge';
import { Chip, ChipGroup, ChipStrip } from '@/ui/chip';
import { EntryChip } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { Fill, Row } from '@/ui/layout';
import { entryPageHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import { useWideWindow } from '@/ui/use-wide-window';

/** More than this do not fit on a phone's line. */
const FEW_MATERIALS = 2;

const CHIPS_A_FRAME = 6;

function MaterialChips({ materials }: { materials: Cost[] }): ReactNode {
  return materials
    .slice(0, useRamp(materials.length, CHIPS_A_FRAME))
    .map(({ item, quantity }) => (
      <EntryChip key={item.key} entry={item} label={`${formatNumber(quantity)} × ${item.name}`} />
    ));
}

export function PlanTotals({ totals }: { totals: TalentTotals }): ReactNode {
  const { points, title, materials } = totals;
  const wide = useWideWindow();
  const [expanded, setExpanded] = useState(false);
  const Materials = wide || expanded ? ChipGroup : ChipStrip;
  return (
    <View testID="plan totals">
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
          <Fill>
            <Text tone="muted">No materials needed</Text>
          </Fill>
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
          <MaterialChips materials={materials} />
        </Materials>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH_TARGET } });
