export function ownLinkBase(): string {
  return `${location.origin}/`;
}

export async function shareUrl(url: string, title: string): Promise<'offered' | 'copied'> {
  // Beside a mouse the clipboard is the way into a chat; desktop share sheets list few apps.
  if (!matchMedia('(pointer: coarse)').matches || !navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ url, title }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
