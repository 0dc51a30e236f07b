import { useNavigation } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Save from 'lucide-react-native/icons/save';
import { type ReactNode, useMemo, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { defineQuery, useContent } from '@/data/content/use-content';
import { decodeLink, type LinkProblem, type LinkReading } from '@/rules/share-codec';
import type { Payloads, ShareKind } from '@/rules/share-payloads';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Column, Row } from './layout';
import { useRouteParams } from './route-params';
import { Screen, type ScreenProps, ScrollScreen } from './screen';
import { damagedLinkMessage, readLinkTrees, SHARE_NOUNS } from './share-link';
import { OpenLinkSheet } from './share-open-link';
import { Heading, Text } from './text';
import { space } from './theme';
import { showToast } from './toast';

const linkTreesQuery = defineQuery('linkTrees', readLinkTrees);

/** The fragment of the current route, when it has one. */
export function useLinkCode(): string | undefined {
  return useRouteParams<'#'>()['#'] || undefined;
}

/** Undefined for the few milliseconds until the pack has been read. */
function useLinkReading<Kind extends ShareKind>(kind: Kind, code: string): LinkReading<Payloads[Kind]> | undefined {
  const { pack, creatures } = useCatalog();
  const trees = useContent(linkTreesQuery, [kind]);
  return useMemo(
    () => trees && decodeLink(kind, code, { id: pack.id, creatures, trees }),
    [kind, code, pack.id, creatures, trees],
  );
}

interface StackNavigation {
  getState: () => { routes: { name: string; params?: { '#'?: string } }[] };
  goBack: () => void;
  setParams: (params: { '#': undefined }) => void;
}

/** Shows the player's own records: on the screen beneath if that is theirs, so that Back never meets it twice. */
function useLeavePreview(): () => void {
  const navigation = useNavigation<StackNavigation>();
  return () => {
    const { routes } = navigation.getState();
    const beneath = routes.at(-2);
    if (beneath?.name === routes.at(-1)?.name && !beneath?.params?.['#']) navigation.goBack();
    else navigation.setParams({ '#': undefined });
  };
}

function Problem({ kind, problem }: { kind: ShareKind; problem: LinkProblem }): ReactNode {
  const { pack } = useCatalog();
  const leave = useLeavePreview();
  const [pasting, setPasting] = useState(false);
  const noun = SHARE_NOUNS[kind];
  const texts = {
    damaged: {
      title: damagedLinkMessage(kind),
      message: 'It was cut short or changed on its way. Ask for it again, or paste the whole message.',
    },
    'other-pack': {
      title: `This ${noun} was made with another pack`,
      message: `You have ${pack.name}. The link opens only with the game data that its sender uses.`,
    },
    'newer-app': {
      title: `This ${noun} link needs a newer app`,
      message: 'Update the app, then open the link again.',
    },
  };
  return (
    <EmptyState icon={Link2Off} {...texts[problem]}>
      <Button label="Open a link" kind="primary" onPress={() => setPasting(true)} />
      <Button label={`Go to my ${noun}s`} onPress={leave} />
      {pasting && <OpenLinkSheet onClose={() => setPasting(false)} />}
    </EmptyState>
  );
}

interface SharePreviewProps<Kind extends ShareKind> {
  kind: Kind;
  code: string;
  /**
   * Stores a new record, makes it the open one and resolves to whether it was saved. The preview then gives way to
   * the route without its fragment, which may be another instance of the screen: keep the open one in a preference.
   */
  onSave: (payload: Payloads[Kind]) => Promise<boolean>;
  /** For content that does its own scrolling and padding. */
  fill?: boolean;
  width?: ScreenProps['width'];
  children: (payload: Payloads[Kind]) => ReactNode;
}

/**
 * The whole screen for a link: its name, a read-only view and "Save as new", or what is wrong with it.
 *
 *     const code = useLinkCode();
 *     if (code === undefined) return <TeamEditor />;
 *     return <SharePreview kind="teams" code={code} onSave={save}>{(team) => <TeamView team={team} />}</SharePreview>;
 */
export function SharePreview<Kind extends ShareKind>(props: SharePreviewProps<Kind>): ReactNode {
  const { kind, code, onSave, fill = false, width, children } = props;
  const reading = useLinkReading(kind, code);
  const leave = useLeavePreview();
  const [saving, setSaving] = useState(false);
  const frame = { title: `Shared ${SHARE_NOUNS[kind]}`, parent: `/${kind}`, width };
  if (reading?.status !== 'ok') {
    return <ScrollScreen {...frame}>{reading && <Problem kind={kind} problem={reading.status} />}</ScrollScreen>;
  }

  const payload = { ...reading.payload, name: reading.payload.name.trim() || frame.title };
  const save = async (): Promise<void> => {
    setSaving(true);
    const saved = await onSave(payload);
    setSaving(false);
    if (!saved) return;
    showToast({ message: `Saved as a new ${SHARE_NOUNS[kind]}` });
    leave();
  };
  const Frame = fill ? Screen : ScrollScreen;
  return (
    <Frame
      {...frame}
      footer={
        <Row wrap style={{ justifyContent: 'flex-end' }}>
          <Button label="Not now" onPress={leave} />
          <Button label="Save as new" kind="primary" icon={Save} disabled={saving} onPress={() => void save()} />
        </Row>
      }
    >
      <Column gap="xs" style={fill && { paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Heading numberOfLines={2}>{payload.name}</Heading>
        <Text variant="caption" tone="muted">
          A preview. Nothing of yours changes.
        </Text>
      </Column>
      {children(payload)}
    </Frame>
  );
}
