import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { noop } from 'es-toolkit/function';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { openInstalledPack } from '@/data/install/installed-pack';
import { openPersonalStore } from '@/data/personal/open-personal';
import { messageOf } from '@/ui/format';
import { DISPLAY_FONT } from '@/ui/theme';
import { showToast } from '@/ui/toast';

export type Launch =
  | { status: 'opening' }
  | { status: 'ready' }
  | { status: 'failed'; message: string; retry: () => void };

const loadFont = (): Promise<void> => loadAsync(DISPLAY_FONT, Outfit_600SemiBold);

// Ahead of the first render, which may already show the Dex. `useLaunch` asks again, and reports a failure.
void loadFont().catch(noop);

function reportFailedSave(error: unknown): void {
  showToast({ message: `Your last change was not saved. ${messageOf(error)}`, lasting: true });
}

/** Opens what every screen needs: the personal records, the installed pack if there is one, and the font. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const open = useCallback(function attempt(): void {
    Promise.all([openInstalledPack(), openPersonalStore(reportFailedSave), loadFont()]).then(
      () => setLaunch({ status: 'ready' }),
      (error: unknown) => setLaunch({ status: 'failed', message: messageOf(error), retry: attempt }),
    );
  }, []);
  useEffect(open, [open]);
  return launch;
}
