import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { catchResult } from '@/rules/catch';
import type { Pod, PodBonus } from '@/schema/battle';
import { EntryIcon } from '@/ui/entry-link';
import { formatCount, formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Fill, Row } from '@/ui/layout';
import { ListSection } from '@/ui/list-section';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { type Encounter, strengthIn, throwIn } from './encounter';
import { formatCatchChance, formatFactor } from './wording';

interface PodComparisonProps {
  encounter: Encounter;
  pods: readonly Pod[];
  onChoose: (podId: string) => void;
}

function PodRow({ encounter, pod, onChoose }: Omit<PodComparisonProps, 'pods'> & { pod: Pod }): ReactNode {
  const { pack, elementById } = useCatalog();
  const attempt = throwIn(encounter, pod);
  if (attempt === null) return null;
  const { chance, throws } = catchResult(attempt, pack.rules.catch);
  const describeBonus = ({ bonus, activityId, elementId }: PodBonus): string => {
    const conditions = [elementId && elementById.get(elementId)?.name, activityId && encounter.activity?.name];
    return [`${bonus < 0 ? '' : '+'}${formatNumber(bonus * 100)}%`, ...conditions].filter(Boolean).join(' ');
  };
  const bonuses = strengthIn(encounter, pod).bonuses.map(describeBonus).join(', ');
  const factor = `${formatFactor(attempt.pod)}${bonuses && ` with ${bonuses}`}`;
  const chosen = pod === encounter.pod;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose(pod.id)}
      style={[styles.row, chosen && styles.chosen]}
    >
      <EntryIcon entry={pod} />
      <Fill style={styles.details}>
        <Row spread wrap gap="xs">
          <Row gap="xs" style={styles.name}>
            <Text variant="name" style={styles.name}>
              {pod.name}
            </Text>
            {chosen && <Icon glyph={Check} size={16} tone="accentText" />}
          </Row>
          <Text variant="name" tone="accentText">
            {formatCatchChance(chance)}
          </Text>
        </Row>
        <View aria-hidden>
          <ProgressBar label={pod.name} value={chance} max={1} />
        </View>
        <Text variant="caption" tone="muted">
          {throws === null ? factor : `${factor} · ${formatCount(throws, 'throw')}`}
        </Text>
      </Fill>
    </Touchable>
  );
}

export function PodComparison({ pods, ...props }: PodComparisonProps): ReactNode {
  return (
    <ListSection title="Every pod" hint="For these inputs. Choose one to throw it." items={pods} limit={12}>
      {(pod) => <PodRow key={pod.id} pod={pod} {...props} />}
    </ListSection>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: colors.accentSoft },
  details: { gap: space.xs },
  name: { flexShrink: 1 },
}));
