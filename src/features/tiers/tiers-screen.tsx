import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCatalog } from '@/data/content/use-catalog';
import type { TierRow } from '@/schema/personal/tiers';
import { Notice } from '@/ui/badge';
import { formatCount } from '@/ui/format';
import { SharePreview, useLinkCode } from '@/ui/share-preview';
import { space } from '@/ui/theme';
import { Board } from './board';
import { TierEditor } from './tier-editor';
import { useTierLists } from './use-tier-lists';

function SharedRows({ rows }: { rows: TierRow[] }): ReactNode {
  const { creatureById } = useCatalog();
  const missing = rows.flatMap(({ creatureIds }) => creatureIds).filter((id) => !creatureById.has(id)).length;
  const notice = (
    <View style={{ paddingHorizontal: space.md, paddingBottom: space.sm }}>
      <Notice
        icon={Info}
        label={`Your game data lacks ${formatCount(missing, 'creature')} of this list. Check for an update in Settings.`}
      />
    </View>
  );
  return <Board rows={rows} header={missing > 0 ? notice : undefined} />;
}

export function TiersScreen(): ReactNode {
  const code = useLinkCode();
  const lists = useTierLists();
  if (code === undefined) return <TierEditor lists={lists} />;
  return (
    <SharePreview kind="tiers" code={code} onSave={lists.create} width="wide" fill>
      {({ rows }) => <SharedRows rows={rows} />}
    </SharePreview>
  );
}
