import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LINK_LIMITS } from '@/rules/share-payloads';
import { Chip, ChipGroup } from '@/ui/chip';
import { askForText } from '@/ui/dialogs';
import { formatNumber } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { POOL_LABEL } from './tier-look';
import type { TierLists } from './use-tier-lists';

interface PoolTitleProps {
  lists: TierLists;
  count: number;
  onRankInTurn: () => void;
}

/** What stands between the last row and the pool. */
export function PoolTitle({ lists: { list, editRows }, count, onRankInTurn }: PoolTitleProps): ReactNode {
  const addRow = async (): Promise<void> => {
    if (list.rows.length >= LINK_LIMITS.tierRows) {
      showToast({ message: `A list has at most ${LINK_LIMITS.tierRows} rows.` });
      return;
    }
    const label = await askForText({ title: 'Add row', label: 'Label', confirmLabel: 'Add' });
    if (label !== null) editRows((rows) => [...rows, { label, creatureIds: [] }]);
  };
  return (
    <View style={styles.title}>
      <ChipGroup label="Ranking actions">
        <Chip label="Add row" icon={Plus} onPress={() => void addRow()} />
        {count > 0 && <Chip label="Rank one by one" icon={ListOrdered} onPress={onRankInTurn} />}
      </ChipGroup>
      <Row wrap spread gap="xs" style={styles.heading}>
        <Heading>{`${POOL_LABEL} · ${formatNumber(count)}`}</Heading>
        <Text variant="caption" tone="muted" style={styles.hint}>
          Tap to move, or hold and drag
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  heading: { paddingHorizontal: space.xs },
  hint: { flexShrink: 1 },
});
