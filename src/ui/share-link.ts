import { readDocument } from '@/data/content/documents';
import type { ContentDatabase } from '@/data/content/open-pack';
import { useOpenPack } from '@/data/content/use-catalog';
import { ownLinkBase, shareUrl } from '@/platform/share';
import { encodeLink, MAX_CODE_LENGTH } from '@/rules/share-codec';
import type { LinkPack, Payloads, ShareKind } from '@/rules/share-payloads';
import { askForText } from './dialogs';
import { messageOf } from './format';
import { showToast } from './toast';

export const SHARE_NOUNS: Record<ShareKind, string> = { tiers: 'tier list', teams: 'team', talents: 'talent plan' };

export const damagedLinkMessage = (kind: ShareKind): string => `This ${SHARE_NOUNS[kind]} link is damaged`;

/** Only a talent plan's link needs the trees. */
export async function readLinkTrees(database: ContentDatabase, kind: ShareKind): Promise<LinkPack['trees']> {
  return kind === 'talents' ? readDocument(database, 'talents') : [];
}

function linkBase(): string {
  const origin = process.env.EXPO_PUBLIC_WEB_ORIGIN;
  return origin ? origin.replace(/\/?$/, '/') : ownLinkBase();
}

async function offerLink(url: string, title: string): Promise<void> {
  try {
    if ((await shareUrl(url, title)) === 'copied') showToast({ message: 'Link copied' });
  } catch {
    // A browser may refuse the clipboard; the player can still copy from a field.
    const maxLength = 2 * MAX_CODE_LENGTH;
    await askForText({ title: 'Copy this link', label: 'Link', initial: url, confirmLabel: 'Done', maxLength });
  }
}

/**
 * Gives the function for a "Share link" button. It opens the system's share sheet or copies the link, and tells the
 * player of any failure itself.
 *
 *     const share = useShareLink('teams');
 *     <Button label="Share link" onPress={() => share({ name, slots })} />
 */
export function useShareLink<Kind extends ShareKind>(kind: Kind): (payload: Payloads[Kind]) => Promise<void> {
  const { database, catalog } = useOpenPack();
  return async (payload) => {
    try {
      const pack = { id: catalog.pack.id, creatures: catalog.creatures, trees: await readLinkTrees(database, kind) };
      await offerLink(`${linkBase()}${kind}#${encodeLink(kind, payload, pack)}`, payload.name);
    } catch (error) {
      showToast({ message: `The link could not be made. ${messageOf(error)}`, lasting: true });
    }
  };
}
