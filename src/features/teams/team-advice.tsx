import Swords from 'lucide-react-native/icons/swords';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { TeamMember } from '@/schema/personal/battle';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { useMirrorToRoute, useRouteParams } from '@/ui/route-params';
import { Segmented } from '@/ui/segmented';
import { Counters } from './counters';
import { CoverageDetails } from './coverage-details';
import { linkedMember, occupantOf } from './members';
import { type AdviceProps, Suggestions } from './suggestions';

const VIEWS = [
  { value: 'coverage', label: 'Coverage' },
  { value: 'suggestions', label: 'Suggest' },
  { value: 'counters', label: 'Counters' },
] as const;

type AdviceView = (typeof VIEWS)[number]['value'];

export const TeamAdvice = memo(function TeamAdvice(advice: AdviceProps): ReactNode {
  const catalog = useCatalog();
  const params = useRouteParams<'opponent' | 'form' | 'level'>();
  const [chosen, choose] = useState<TeamMember | null>(() => linkedMember(params.opponent, params, catalog));
  const [view, setView] = useState<AdviceView>(chosen ? 'counters' : 'coverage');
  useMirrorToRoute({ opponent: chosen?.creatureId, form: chosen?.formId, level: chosen?.level });
  const { attacks, lineup, rules } = advice;
  const opponent = chosen && occupantOf(chosen, catalog, attacks).fighter;
  const shown = useDeferredValue<AdviceView | null>(view, null);
  return (
    <Column gap="lg">
      <Segmented label="Advice" options={VIEWS} value={view} onChange={setView} />
      {shown === 'coverage' &&
        (lineup.fighters.length > 0 ? (
          <CoverageDetails fighters={lineup.fighters} rules={rules} />
        ) : (
          <EmptyState icon={Swords} title="No coverage yet" message="Fill a slot, or start from a suggested team.">
            <Button label="Draft a team" onPress={() => setView('suggestions')} />
          </EmptyState>
        ))}
      {shown === 'suggestions' && <Suggestions {...advice} />}
      {shown === 'counters' && <Counters {...advice} opponent={opponent} onChooseOpponent={choose} />}
    </Column>
  );
});
