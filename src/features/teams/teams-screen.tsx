import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useAttackBook, useBattleRules } from '@/data/content/battle';
import type { AttackBook } from '@/rules/team-roster';
import type { Fighter } from '@/rules/teams';
import type { TeamSlots } from '@/schema/personal/battle';
import { Column } from '@/ui/layout';
import { useRouteParams } from '@/ui/route-params';
import { ScrollScreen } from '@/ui/screen';
import { OpenLinkButton } from '@/ui/share-open-link';
import { SharePreview, useLinkCode } from '@/ui/share-preview';
import { TwoColumns } from '@/ui/two-columns';
import { useLatest } from '@/ui/use-latest';
import { useWideWindow } from '@/ui/use-wide-window';
import { CoverageDetails } from './coverage-details';
import { CoverageSummary } from './coverage-summary';
import { memberOf, useLineup } from './members';
import { SlotEditor } from './slot-editor';
import { SlotGrid } from './slot-grid';
import { TeamAdvice } from './team-advice';
import { SaveBar, TeamBar } from './team-bar';
import { useAdmission } from './use-admission';
import { useCreateTeam, useOpenTeam } from './use-open-team';

function Builder({ attacks }: { attacks: AttackBook }): ReactNode {
  const team = useOpenTeam();
  const rules = useBattleRules();
  const lineup = useLineup(team.slots, attacks);
  const { admit, question } = useAdmission(team, lineup);
  // The slots follow an edit at once. The rest catches up, which needs its props to hold still.
  const settled = useDeferredValue(lineup);
  const latestAdmit = useLatest(admit);
  const add = useCallback(
    (newcomers: readonly Fighter[]) => latestAdmit.current(newcomers.map(memberOf)),
    [latestAdmit],
  );
  // A link that names an opponent came for its counters. The order then holds, so that nothing jumps.
  const [cameForCounters] = useState(useRouteParams<'opponent'>().opponent !== undefined);
  const adviceFirst = !useWideWindow() && cameForCounters;

  const editor = (
    <Column>
      <TeamBar team={team} />
      <CoverageSummary fighters={settled.fighters} attacks={attacks} rules={rules} />
      <SlotEditor team={team} lineup={lineup} attacks={attacks} />
      {team.hasChanges && <SaveBar team={team} />}
      {question}
    </Column>
  );
  if (!rules || attacks.size === 0) return editor;
  const advice = <TeamAdvice lineup={settled} attacks={attacks} rules={rules} onAdd={add} />;
  return (
    <TwoColumns>
      {adviceFirst ? advice : editor}
      {adviceFirst ? editor : advice}
    </TwoColumns>
  );
}

function SharedTeam({ slots, attacks }: { slots: TeamSlots; attacks: AttackBook }): ReactNode {
  const rules = useBattleRules();
  const { occupants, fighters } = useLineup(slots, attacks);
  return (
    <>
      <Column>
        {fighters.length > 0 && <CoverageSummary fighters={fighters} attacks={attacks} rules={rules} />}
        <SlotGrid occupants={occupants} />
      </Column>
      {rules && attacks.size > 0 && fighters.length > 0 && <CoverageDetails fighters={fighters} rules={rules} />}
    </>
  );
}

export function TeamsScreen(): ReactNode {
  const code = useLinkCode();
  const attacks = useAttackBook();
  const create = useCreateTeam();
  if (code === undefined) {
    return (
      <ScrollScreen title="Team Builder" parent="/tools" width="wide" actions={<OpenLinkButton />}>
        {attacks && <Builder attacks={attacks} />}
      </ScrollScreen>
    );
  }
  return (
    <SharePreview kind="teams" code={code} onSave={create}>
      {({ slots }) => attacks && <SharedTeam slots={slots} attacks={attacks} />}
    </SharePreview>
  );
}
