import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useCatalog } from '@/data/content/use-catalog';
import { baseTotal, combatPower, statsAt } from '@/rules/stats';
import type { Creature } from '@/schema/catalog';
import type { StatRules } from '@/schema/pack-rules';
import type { Stats } from '@/schema/stats';
import { formatNumber } from '@/ui/format';
import { Card, Row } from '@/ui/layout';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useGrowth } from '@/ui/use-growth';
import { StatChart } from './stat-chart';

interface StatPanelProps {
  creature: Creature;
  /** Of the form in view. */
  base: Stats;
  color: string;
}

const highest = (all: Stats[]): number => all.reduce((max, stats) => Math.max(max, ...Object.values(stats)), 0);

function Answer({ label, value, note }: { label: string; value: number; note?: string }): ReactNode {
  return (
    <Row wrap spread style={{ alignItems: 'flex-end' }}>
      <View accessible>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="answer" tone="accentText" testID={label}>
          {formatNumber(value)}
        </Text>
      </View>
      {note !== undefined && (
        <Text variant="caption" tone="muted" style={{ paddingBottom: space.sm, flexShrink: 1 }}>
          {note}
        </Text>
      )}
    </Row>
  );
}

function GrownStats({ creature, base, color, rules }: StatPanelProps & { rules: StatRules }): ReactNode {
  const [growth, changeGrowth] = useGrowth(rules);
  const stats = statsAt(base, growth, rules);
  const { ceiling, max } = useMemo(() => {
    const fullyGrown = (of: Stats): Stats =>
      statsAt(of, { level: rules.level.max, potential: rules.potential.max }, rules);
    // One scale for all forms, so that switching forms moves the bars.
    return {
      ceiling: fullyGrown(base),
      max: highest([creature, ...creature.forms].map((form) => fullyGrown(form.stats))),
    };
  }, [creature, base, rules]);
  return (
    <Card>
      <Answer
        label="Combat Power"
        value={combatPower(stats, rules)}
        note={`Up to ${formatNumber(combatPower(ceiling, rules))} · Base total ${formatNumber(baseTotal(base))}`}
      />
      <StatChart stats={stats} ceiling={ceiling} max={max} color={color} />
      <View>
        <Slider label="Level" value={growth.level} {...rules.level} onChange={(level) => changeGrowth({ level })} />
        <Slider
          label="Potential"
          value={growth.potential}
          {...rules.potential}
          onChange={(potential) => changeGrowth({ potential })}
        />
      </View>
    </Card>
  );
}

function BaseStats({ base, color }: StatPanelProps): ReactNode {
  const { creatures } = useCatalog();
  const max = useMemo(
    () => highest(creatures.flatMap((other) => [other, ...other.forms].map(({ stats }) => stats))),
    [creatures],
  );
  return (
    <Card>
      <Answer label="Base total" value={baseTotal(base)} />
      <StatChart stats={base} max={max} color={color} />
      <Text variant="caption" tone="muted">
        These are base stats. This game data has no formula for stats at a level.
      </Text>
    </Card>
  );
}

export function StatPanel(props: StatPanelProps): ReactNode {
  const rules = useCatalog().pack.rules.stats;
  return rules ? <GrownStats {...props} rules={rules} /> : <BaseStats {...props} />;
}
