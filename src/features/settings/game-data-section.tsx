import { sum } from 'es-toolkit/math';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactNode } from 'react';
import { useOpenPack } from '@/data/content/use-catalog';
import { hasFault } from '@/data/install/install-error';
import { gameDataBytes } from '@/data/install/install-folders';
import {
  checkForUpdate,
  dismissOutcome,
  installLatest,
  installStatusAtom,
  isBusy,
  type InstallStatus,
} from '@/data/install/installer';
import { usePersonalStore } from '@/data/personal/open-personal';
import { databaseBytes } from '@/platform/sql-connection';
import { formatBytes } from '@/rules/format-bytes';
import type { Manifest } from '@/schema/manifest';
import { Notice } from '@/ui/badge';
import { Button } from '@/ui/button';
import { askToConfirm } from '@/ui/dialogs';
import { confirmPackSwitch, InstallFailure, InstallFromFileButton, InstallProgress } from '@/ui/install-parts';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';

/** Measured again after each job, since an unfinished download takes room too. */
function useStorageUsed(busy: boolean): string {
  const pack = useOpenPack();
  const personal = usePersonalStore();
  const [used, setUsed] = useState('…');
  useEffect(() => {
    if (busy) return;
    Promise.all([gameDataBytes(pack), personal.query(databaseBytes)]).then(
      (sizes) => setUsed(formatBytes(sum(sizes))),
      () => setUsed('Unknown'),
    );
  }, [busy, pack, personal]);
  return used;
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap spread>
      <Text tone="muted">{label}</Text>
      <Text variant="name" style={{ flexShrink: 1 }}>
        {value}
      </Text>
    </Row>
  );
}

function Offer({ manifest }: { manifest: Manifest }): ReactNode {
  const isSamePack = useOpenPack().manifest.packId === manifest.packId;
  const what = isSamePack ? `Version ${manifest.version}` : `A different pack, "${manifest.packId}",`;
  const size = formatBytes(manifest.sizeBytes).replace(' ', '\u00a0');
  return (
    <Column>
      <Notice kind="accent" icon={Sparkles} label={`${what} is available (${size}).`} />
      <Button
        label={isSamePack ? 'Install update' : 'Install that pack'}
        kind="primary"
        icon={Download}
        onPress={() => void installLatest(confirmPackSwitch)}
      />
    </Column>
  );
}

function Outcome({ status }: { status: InstallStatus }): ReactNode {
  switch (status.state) {
    case 'idle':
      return null;
    case 'starting':
    case 'working':
    case 'cancelling':
      return <InstallProgress status={status} waitingLabel="Checking…" />;
    case 'cancelled':
      return <Notice icon={CircleX} label="Cancelled. Your current game data is unchanged." />;
    case 'upToDate':
      return <Notice kind="good" icon={CircleCheck} label="The game data is up to date." />;
    case 'available':
      return <Offer manifest={status.manifest} />;
    case 'installed':
      return <Notice kind="good" icon={CircleCheck} label={`Version ${status.manifest.version} is installed.`} />;
    case 'failed': {
      const quiet = hasFault(status.error, 'offline', 'unreachable');
      const message = quiet ? status.error.message : `${status.error.message} Your current game data is unchanged.`;
      return <InstallFailure message={message} quiet={quiet} retry={() => void status.retry()} />;
    }
  }
}

async function downloadAgain(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Download the game data again?',
    message: 'The current copy stays in use until the new one has been checked. Your personal data is not touched.',
    confirmLabel: 'Download',
  });
  if (agreed) await installLatest(confirmPackSwitch);
}

export function GameDataSection(): ReactNode {
  const { manifest, installedAt, catalog } = useOpenPack();
  const { name, notice, credits } = catalog.pack;
  const status = useAtomValue(installStatusAtom);
  const busy = isBusy(status);
  const storageUsed = useStorageUsed(busy);
  useEffect(() => dismissOutcome, []);

  return (
    <Section title="Game data">
      <Card>
        <Heading level={3} tone="accentText">
          {name}
        </Heading>
        {notice !== null && <Text>{notice}</Text>}
        <Column gap="xs">
          <Fact label="Data version" value={manifest.version} />
          <Fact label="Installed" value={new Date(installedAt).toLocaleDateString('en', { dateStyle: 'medium' })} />
          <Fact label="Storage used" value={storageUsed} />
        </Column>
        <Column gap="sm">
          <Column aria-live={status.state === 'working' ? 'off' : 'polite'}>
            <Outcome status={status} />
          </Column>
          <Button label="Check for update" icon={RefreshCw} disabled={busy} onPress={() => void checkForUpdate()} />
          <Button label="Re-download" icon={Download} disabled={busy} onPress={() => void downloadAgain()} />
          <InstallFromFileButton kind="secondary" disabled={busy} />
        </Column>
        {credits.length > 0 && (
          <Column gap="xs">
            <Heading level={3} variant="label" tone="muted">
              Credits
            </Heading>
            {credits.map((credit, position) => (
              <Text key={position} variant="caption" tone="muted">
                {credit}
              </Text>
            ))}
          </Column>
        )}
      </Card>
    </Section>
  );
}
