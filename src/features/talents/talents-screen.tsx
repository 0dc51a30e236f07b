import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { useDocument } from '@/data/content/use-content';
import type { TalentTree } from '@/schema/planners';
import { Badge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { formatCount } from '@/ui/format';
import { Screen } from '@/ui/screen';
import { SharePreview, useLinkCode } from '@/ui/share-preview';
import { Text } from '@/ui/text';
import { useBuild } from './build';
import { PlanEditor, TITLE } from './plan-editor';
import { TalentBoard } from './talent-board';
import { useCreatePlan } from './use-plan-book';

function SharedBoard({ tree, nodeIds }: { tree: TalentTree; nodeIds: string[] }): ReactNode {
  const build = useBuild(tree, nodeIds);
  const missing = build.missingIds.length;
  const about = <Text variant="label" tone="muted">{`${tree.name} · ${formatCount(build.taken.size, 'talent')}`}</Text>;
  return (
    <TalentBoard build={build} bar={about}>
      {missing > 0 && <Badge icon={CircleOff} label={`Not in your game data: ${formatCount(missing, 'talent')}`} />}
    </TalentBoard>
  );
}

function SharedPlan({ code, trees }: { code: string; trees: TalentTree[] }): ReactNode {
  return (
    <SharePreview kind="talents" code={code} onSave={useCreatePlan()} width="full" fill>
      {({ treeId, nodeIds }) => {
        const tree = trees.find(({ id }) => id === treeId);
        return tree ? (
          <SharedBoard tree={tree} nodeIds={nodeIds} />
        ) : (
          <EmptyState
            icon={CircleOff}
            title="Not in your game data"
            message="Your version lacks this plan's tree. Save the plan, and it shows once an update brings the tree."
          />
        );
      }}
    </SharePreview>
  );
}

export function TalentsScreen(): ReactNode {
  const trees = useDocument('talents');
  const code = useLinkCode();
  if (trees === undefined) {
    return (
      <Screen title={TITLE} parent="/tools" width="full">
        {null}
      </Screen>
    );
  }
  return code === undefined ? <PlanEditor trees={trees} /> : <SharedPlan code={code} trees={trees} />;
}
