import { delay } from 'es-toolkit/promise';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { undoReplace } from '@/rules/tier-undo';
import { emptyRows, fillKeepsLabels, fillRows } from '@/rules/tiers';
import { Button } from '@/ui/button';
import { Chip, ChipStrip } from '@/ui/chip';
import { askToConfirm } from '@/ui/dialogs';
import { formatCount, formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { useShareLink } from '@/ui/share-link';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTierImage } from './use-tier-image';
import type { TierLists } from './use-tier-lists';

interface ToolbarProps {
  lists: TierLists;
  unrankedCount: number;
  onOpenLists: () => void;
}

export function Toolbar({ lists: { list, read, editWithUndo }, unrankedCount, onOpenLists }: ToolbarProps): ReactNode {
  const { creatures, pack } = useCatalog();
  const { tiers } = pack.rules;
  const share = useShareLink('tiers');
  const image = useTierImage();
  const progress = `${formatNumber(creatures.length - unrankedCount)} of ${formatNumber(creatures.length)} ranked`;
  const defaultRows = `The default rows come back: ${tiers.map(({ label }) => label).join(', ')}.`;

  const fill = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: 'Fill from base stats?',
      message: `This ranks ${formatCount(creatures.length, 'creature')} by base total and replaces the ranking in “${list.name}”. ${
        fillKeepsLabels(list.rows, tiers) ? 'Your row labels stay.' : defaultRows
      }`,
      confirmLabel: 'Fill',
    });
    if (!confirmed) return;
    // Sorting a large pack does not belong in the task that closes the dialog.
    await delay(0);
    editWithUndo('Filled from base stats', (rows) => fillRows(rows, creatures, tiers), undoReplace);
  };
  const reset = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: 'Reset this list?',
      message: `Every creature in “${list.name}” becomes unranked. ${defaultRows}`,
      confirmLabel: 'Reset',
      destructive: true,
    });
    if (confirmed) editWithUndo('List reset', () => emptyRows(tiers), undoReplace);
  };

  return (
    <View style={styles.toolbar}>
      <Row wrap spread>
        <Touchable
          aria-label={`Your tier lists: ${list.name}, ${progress}`}
          onPress={onOpenLists}
          style={styles.switcher}
        >
          <Row gap="xs">
            <Text variant="title" style={styles.name}>
              {list.name}
            </Text>
            <Icon glyph={ChevronDown} tone="muted" />
          </Row>
          <Text variant="label" tone="accentText">
            {progress}
          </Text>
        </Touchable>
        <Button label="Share link" kind="primary" icon={Share2} onPress={() => void share(read())} />
      </Row>
      <ChipStrip label="List actions">
        <Chip label="Fill from base stats" icon={WandSparkles} onPress={() => void fill()} />
        <Chip
          aria-label="Save as image"
          label="Image"
          icon={ImageDown}
          disabled={image.capture !== null}
          onPress={() => image.save(read())}
        />
        <Chip label="Reset" icon={RotateCcw} onPress={() => void reset()} />
      </ChipStrip>
      {image.capture}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  switcher: { flexShrink: 1, maxWidth: '100%', minHeight: TOUCH_TARGET },
  name: { flexShrink: 1 },
});
