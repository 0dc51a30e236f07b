import type { Page } from '@playwright/test';

/** Screens fill in as the pack is read, so this waits until this many frames in a row have changed nothing. */
export function settled(page: Page, frames = 10): Promise<void> {
  return page.evaluate(async (wanted) => {
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (quietFrames++ < wanted) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, frames);
}
