import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { clearRecords, planMerge } from '@/data/personal/all-records';
import { MAX_BACKUP_BYTES, parseBackup, serialiseBackup } from '@/data/personal/backup-file';
import { usePersonalStore } from '@/data/personal/open-personal';
import { readAllRecords } from '@/data/personal/records-table';
import { pickFile } from '@/platform/pick-file';
import { saveFile } from '@/platform/save-file';
import { formatBytes } from '@/rules/format-bytes';
import { Notice } from '@/ui/badge';
import { Button } from '@/ui/button';
import { askToConfirm } from '@/ui/dialogs';
import { formatCount, messageOf } from '@/ui/format';
import { Card, Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { ImportPreview, type PendingImport } from './import-preview';

const BACKUP_TYPE = 'application/json';

export function PersonalDataSection(): ReactNode {
  const store = usePersonalStore();
  const [pending, setPending] = useState<PendingImport | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const exportBackup = async (): Promise<void> => {
    const exportedAt = new Date();
    const records = await store.query(readAllRecords);
    const kept = await saveFile({
      name: `creature-reference-backup-${exportedAt.toISOString().slice(0, 10)}.json`,
      mimeType: BACKUP_TYPE,
      content: await serialiseBackup({ exportedAt, records }),
    });
    if (kept) showToast({ message: `Exported ${formatCount(records.length, 'record')}` });
  };

  const chooseBackup = async (): Promise<void> => {
    // A file that came through a chat app or a cable often loses its type.
    const file = await pickFile({
      extension: '.json',
      mimeTypes: [BACKUP_TYPE, 'text/plain', 'application/octet-stream'],
    });
    if (!file) return;
    if (file.size > MAX_BACKUP_BYTES) {
      throw new Error(
        `This file has ${formatBytes(file.size)}, and a backup may have ${formatBytes(MAX_BACKUP_BYTES)}.`,
      );
    }
    const backup = await parseBackup(await file.text());
    setPending({ backup, plan: await store.query((database) => planMerge(database, backup.records)) });
  };

  const clear = async (): Promise<void> => {
    const agreed = await askToConfirm({
      title: 'Clear personal data?',
      message:
        'This removes your teams, plans, tier lists, trackers, ticks, pins, collection, searches and settings, for every pack. The game data stays. It cannot be undone, so export a backup first if in doubt.',
      confirmLabel: 'Clear everything',
      destructive: true,
    });
    if (!agreed) return;
    await store.transact(clearRecords);
    showToast({ message: 'Personal data cleared' });
  };

  const reporting = (outcome: string, job: () => Promise<void>) => (): void => {
    setFailure(null);
    job().catch((error: unknown) => setFailure(`${outcome} ${messageOf(error)}`));
  };

  return (
    <Section title="Personal data">
      <Card>
        <Text tone="muted">
          {`It stays on this device, and no cloud backup has it. To move to a new phone, export it here and import the file there (up to ${formatBytes(MAX_BACKUP_BYTES)}).`}
        </Text>
        {failure !== null && <Notice kind="danger" icon={TriangleAlert} label={failure} />}
        <Column gap="sm">
          <Button label="Export a backup" icon={FileUp} onPress={reporting('Nothing was exported.', exportBackup)} />
          <Button label="Import a backup" icon={FileDown} onPress={reporting('Nothing was imported.', chooseBackup)} />
          <Button
            label="Clear personal data"
            kind="danger"
            icon={Trash}
            onPress={reporting('Nothing was cleared.', clear)}
          />
        </Column>
      </Card>
      {pending && <ImportPreview {...pending} onClose={() => setPending(null)} />}
    </Section>
  );
}
