import Backpack from 'lucide-react-native/icons/backpack';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleOff from 'lucide-react-native/icons/circle-off';
import List from 'lucide-react-native/icons/list';
import Network from 'lucide-react-native/icons/network';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { TalentTree } from '@/schema/planners';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Chip, ChipStrip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatCount } from '@/ui/format';
import { Fill, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useShareLink } from '@/ui/share-link';
import { OpenLinkButton } from '@/ui/share-open-link';
import { space } from '@/ui/theme';
import { useBuild } from './build';
import { PlansSheet } from './plans-sheet';
import { TalentBoard } from './talent-board';
import { TalentList } from './talent-list';
import { useNodeActions } from './use-node-actions';
import { type PlanBook, usePlanBook } from './use-plan-book';

export const TITLE = 'Talent Tree';

function MissingNodes({ ids, takeOut }: { ids: string[]; takeOut: PlanBook['takeOut'] }): ReactNode {
  const forget = (): void => takeOut(ids, `Forgot ${formatCount(ids.length, 'talent')}`);
  return (
    <Row wrap spread>
      <Badge icon={CircleOff} label={`${REMOVED_IN_UPDATE}: ${formatCount(ids.length, 'talent')}`} />
      <Button label="Forget" kind="quiet" onPress={forget} />
    </Row>
  );
}

interface TreeEditorProps {
  tree: TalentTree;
  book: PlanBook;
  treeChips: ReactNode;
  onShowPlans: () => void;
}

function TreeEditor({ tree, book: { plan, edit, takeOut }, treeChips, onShowPlans }: TreeEditorProps): ReactNode {
  const build = useBuild(tree, plan?.nodeIds);
  const actions = useNodeActions(build, edit);
  const [listing, setListing] = useState(false);
  const planChips = (
    <>
      <Chip
        label={plan?.name ?? 'Plans'}
        aria-label={plan && `Plans: ${plan.name}`}
        icon={ChevronDown}
        onPress={onShowPlans}
      />
      <Chip
        label={plan?.inNeeds ? 'Show needs' : 'Add to needs'}
        icon={Backpack}
        disabled={build.taken.size === 0}
        onPress={() => edit(() => ({ inNeeds: true }))}
        href="/needs"
      />
    </>
  );
  return (
    <>
      <Row style={styles.toolbar}>
        <Fill style={styles.trees}>{treeChips}</Fill>
        <IconButton label="Show as a list" icon={List} onPress={() => setListing(true)} />
      </Row>
      <TalentBoard build={build} actions={actions} bar={planChips}>
        {build.missingIds.length > 0 && <MissingNodes ids={build.missingIds} takeOut={takeOut} />}
      </TalentBoard>
      {listing && <TalentList build={build} actions={actions} onClose={() => setListing(false)} />}
    </>
  );
}

export function PlanEditor({ trees }: { trees: TalentTree[] }): ReactNode {
  const book = usePlanBook(trees);
  const { tree, plan } = book;
  const share = useShareLink('talents');
  const [showingPlans, setShowingPlans] = useState(false);
  const showPlans = (): void => setShowingPlans(true);

  const treeChips = (
    <ChipStrip label="Trees">
      {trees.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={id === tree?.id}
          onPress={() => id !== tree?.id && book.open(id)}
        />
      ))}
    </ChipStrip>
  );
  const headerActions = (
    <>
      <OpenLinkButton />
      <IconButton
        label="Share link"
        icon={Share2}
        disabled={!plan}
        onPress={() => plan && void share(book.read(plan))}
      />
    </>
  );
  return (
    <Screen title={TITLE} parent="/tools" width="full" actions={trees.length > 0 && headerActions}>
      {tree && <TreeEditor tree={tree} book={book} treeChips={treeChips} onShowPlans={showPlans} />}
      {!tree && plan && (
        <>
          <View style={styles.trees}>{treeChips}</View>
          <EmptyState
            icon={CircleOff}
            title={REMOVED_IN_UPDATE}
            message={`The game data lacks the tree of “${plan.name}”. The plan is kept in case the tree returns.`}
          >
            <Button label="Plans" onPress={showPlans} />
          </EmptyState>
        </>
      )}
      {!tree && !plan && (
        <EmptyState
          icon={Network}
          title="No talents in this game data"
          message="Trees to plan appear here once the game data has them."
        />
      )}
      {showingPlans && <PlansSheet trees={trees} book={book} onClose={() => setShowingPlans(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingRight: space.xs },
  trees: { paddingHorizontal: space.lg },
});
