import { countBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { type ReactNode, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { type MergePlan, mergeRecords } from '@/data/personal/all-records';
import type { Backup } from '@/data/personal/backup-file';
import { usePersonalStore } from '@/data/personal/open-personal';
import { RECORD_KINDS } from '@/schema/personal/kinds';
import { APP_SCOPE } from '@/schema/personal/tables';
import { Notice } from '@/ui/badge';
import { Button } from '@/ui/button';
import { formatCount, formatNumber, messageOf } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

const OUTCOMES = [
  ['added', 'new'],
  ['updated', 'replaced by a later version'],
  ['kept', 'already here'],
] as const;

function summarise(plan: MergePlan): { label: string; outcome: string }[] {
  const counts = OUTCOMES.map(([outcome, words]) => ({ words, byKind: countBy(plan[outcome], ({ kind }) => kind) }));
  return RECORD_KINDS.map(({ name, label }) => ({
    label: upperFirst(label),
    outcome: counts
      .flatMap(({ words, byKind }) => (byKind[name] ? `${formatNumber(byKind[name])} ${words}` : []))
      .join(', '),
  })).filter(({ outcome }) => outcome !== '');
}

export interface PendingImport {
  backup: Backup;
  plan: MergePlan;
}

export function ImportPreview({ backup, plan, onClose }: PendingImport & { onClose: () => void }): ReactNode {
  const store = usePersonalStore();
  const packId = useCatalog().pack.id;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const changes = plan.added.length + plan.updated.length;
  const ofOtherPacks = backup.records.filter(
    (record) => record.packId !== APP_SCOPE && record.packId !== packId,
  ).length;

  const merge = async (): Promise<void> => {
    setBusy(true);
    try {
      const { added, updated } = await store.transact((transaction) => mergeRecords(transaction, backup.records));
      onClose();
      showToast({ message: `Imported ${formatCount(added.length + updated.length, 'record')}` });
    } catch (error) {
      setFailure(`Nothing was imported. ${messageOf(error)}`);
      setBusy(false);
    }
  };

  return (
    <Sheet
      title="Import this backup?"
      onClose={onClose}
      footer={
        <>
          {failure !== null && <Notice kind="danger" label={failure} />}
          {changes > 0 ? (
            <Button
              label={`Import ${formatCount(changes, 'record')}`}
              kind="primary"
              disabled={busy}
              onPress={() => void merge()}
            />
          ) : (
            <Notice kind="good" label="Everything in this backup is already here." />
          )}
        </>
      }
    >
      <Text tone="muted">
        {`Made on ${backup.exportedAt.toLocaleDateString('en', { dateStyle: 'medium' })}. It is merged with what you have: nothing is removed, and of two versions of one record the later stays.`}
      </Text>
      {summarise(plan).map(({ label, outcome }) => (
        <Row key={label} wrap spread testID="import-line">
          <Text variant="name">{label}</Text>
          <Text style={{ flexShrink: 1 }}>{outcome}</Text>
        </Row>
      ))}
      {ofOtherPacks > 0 && (
        <Notice
          label={`${formatCount(ofOtherPacks, 'record')} made with other game data will show when that is installed.`}
        />
      )}
    </Sheet>
  );
}
