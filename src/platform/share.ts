import { Share } from 'react-native';

/** What a link starts with, up to its route, when no web origin is configured. */
export function ownLinkBase(): string {
  return 'creature-reference://';
}

/** `offered` means that the system's share sheet showed; the player may have closed it. Rejects when it cannot do either. */
export async function shareUrl(url: string, title: string): Promise<'offered' | 'copied'> {
  // Android shares only the message.
  await Share.share({ message: url, title }, { subject: title });
  return 'offered';
}
