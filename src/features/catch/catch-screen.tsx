import { type ReactNode, useDeferredValue } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useDocument } from '@/data/content/use-content';
import { catchResult } from '@/rules/catch';
import type { Pod } from '@/schema/battle';
import type { Documents } from '@/schema/content-tables';
import type { CatchInputs } from '@/schema/personal/battle';
import { Gradually } from '@/ui/gradually';
import { Column } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { TwoColumns } from '@/ui/two-columns';
import { CatchAnswer } from './catch-answer';
import { CatchForm } from './catch-form';
import { type Encounter, encounterOf, throwIn } from './encounter';
import { FactorTable } from './factor-table';
import { PodComparison } from './pod-comparison';
import { useCatchInputs } from './use-catch-inputs';

interface BreakdownProps {
  encounter: Encounter;
  pods: readonly Pod[];
  onChange: (change: CatchInputs) => void;
}

function Breakdown({ encounter, pods, onChange }: BreakdownProps): ReactNode {
  const rules = useCatalog().pack.rules.catch;
  const attempt = throwIn(encounter);
  if (attempt === null) return null;
  return (
    <Column gap="xl">
      <Gradually wait={2}>
        <FactorTable encounter={encounter} result={catchResult(attempt, rules)} />
        <PodComparison encounter={encounter} pods={pods} onChoose={(podId) => onChange({ podId })} />
      </Gradually>
    </Column>
  );
}

function Calculator({ catching }: { catching: Documents['catching'] }): ReactNode {
  const catalog = useCatalog();
  const [inputs, change] = useCatchInputs(catching);
  const encounter = encounterOf(inputs, catalog, catching);
  // The answer follows a slider at once; the tables catch up between its steps.
  const settled = useDeferredValue(encounter);
  return (
    <TwoColumns>
      <Column>
        <Gradually>
          <CatchAnswer encounter={encounter} />
          <CatchForm encounter={encounter} catching={catching} onChange={change} />
        </Gradually>
      </Column>
      <Breakdown encounter={settled} pods={catching.pods} onChange={change} />
    </TwoColumns>
  );
}

export function CatchScreen(): ReactNode {
  const catching = useDocument('catching');
  return (
    <ScrollScreen title="Catch" width="wide">
      {catching && <Calculator catching={catching} />}
    </ScrollScreen>
  );
}
