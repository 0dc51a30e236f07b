import { type ReactNode, startTransition, useState } from 'react';
import { useCatalog, useOpenPack } from '@/data/content/use-catalog';
import { DrawingCapture } from '@/platform/drawing-capture';
import { saveFile } from '@/platform/save-file';
import type { SharedTierList } from '@/rules/share-payloads';
import { messageOf } from '@/ui/format';
import { showToast } from '@/ui/toast';
import { tierPoster } from './tier-poster';

interface TierImage {
  save: (list: SharedTierList) => void;
  /** Render it anywhere. It shows nothing, and is null unless an image is being drawn. */
  capture: ReactNode;
}

export function useTierImage(): TierImage {
  const catalog = useCatalog();
  const { folder } = useOpenPack();
  const [job, setJob] = useState<SharedTierList | null>(null);
  const fail = (error: unknown): void => {
    setJob(null);
    showToast({ message: `The image was not saved. ${messageOf(error)}`, lasting: true });
  };
  const keep = async (name: string, content: Uint8Array): Promise<void> => {
    setJob(null);
    if (await saveFile({ name: `${name}.png`, mimeType: 'image/png', content })) showToast({ message: 'Image saved' });
  };
  return {
    save: (list) => startTransition(() => setJob(list)),
    capture: job && (
      <DrawingCapture
        drawing={tierPoster(job, catalog)}
        packFolder={folder}
        onPng={(bytes) => void keep(job.name, bytes).catch(fail)}
        onError={fail}
      />
    ),
  };
}
