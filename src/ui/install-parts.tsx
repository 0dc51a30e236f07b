import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { cancelInstall, installFromFile, type ConfirmSwitch, type InstallStatus } from '@/data/install/installer';
import type { Progress } from '@/data/install/stage';
import { pickFile } from '@/platform/pick-file';
import { formatBytes } from '@/rules/format-bytes';
import { Notice } from './badge';
import { Button } from './button';
import { askToConfirm } from './dialogs';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

const STEP_NAMES: Record<Progress['step'], string> = {
  downloading: 'Downloading',
  copying: 'Copying',
  verifying: 'Verifying',
  unpacking: 'Unpacking',
};

const PACK_FILE = {
  extension: '.zip',
  // File managers and chat apps disagree on what a zip is called.
  mimeTypes: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
};

export const percentOf = ({ bytes, totalBytes }: Progress): number =>
  Math.floor((bytes / Math.max(totalBytes, 1)) * 100);

function Bar({ progress }: { progress: Progress }): ReactNode {
  const { step, label, bytes, totalBytes } = progress;
  return (
    <Column gap="sm">
      <Text variant="name" aria-live="polite">
        {`${STEP_NAMES[step]} ${label}`}
      </Text>
      <ProgressBar label="Game data" value={bytes} max={totalBytes} />
      <Row wrap spread>
        <Text tone="muted">{`${formatBytes(bytes)} of ${formatBytes(totalBytes)}`}</Text>
        <Text variant="name" tone="accentText">{`${percentOf(progress)}%`}</Text>
      </Row>
    </Column>
  );
}

/** A running job, with one Cancel button that keeps the focus from step to step. */
export function InstallProgress({ status, waitingLabel }: { status: InstallStatus; waitingLabel: string }): ReactNode {
  const isCancelling = status.state === 'cancelling';
  return (
    <Column gap="sm">
      {status.state === 'working' ? (
        <Bar progress={status.progress} />
      ) : (
        <Text variant="name" aria-live="polite">
          {isCancelling ? 'Cancelling…' : waitingLabel}
        </Text>
      )}
      <Button label="Cancel" icon={X} disabled={isCancelling} onPress={cancelInstall} />
    </Column>
  );
}

/** `quiet` is for having no connection, which is nobody's fault. */
export function InstallFailure({
  message,
  quiet,
  retry,
}: {
  message: string;
  quiet: boolean;
  retry: () => void;
}): ReactNode {
  return (
    <Column>
      <Notice kind={quiet ? 'neutral' : 'danger'} icon={quiet ? WifiOff : TriangleAlert} label={message} />
      <Button label="Retry" kind="primary" icon={RotateCw} onPress={retry} />
    </Column>
  );
}

export const confirmPackSwitch: ConfirmSwitch = (from, to) =>
  askToConfirm({
    title: `Switch to ${to.name}?`,
    message: `This is a different pack, so it replaces ${from.name}. What you saved for ${from.name} is kept, and comes back when you install that pack again.`,
    confirmLabel: 'Switch pack',
  });

async function pickAndInstall(): Promise<void> {
  const file = await pickFile(PACK_FILE);
  if (file) await installFromFile(file, confirmPackSwitch);
}

export function InstallFromFileButton({
  kind,
  disabled,
}: {
  kind: 'secondary' | 'quiet';
  disabled?: boolean;
}): ReactNode {
  return (
    <Button
      label="Install a pack from a file"
      icon={FolderOpen}
      kind={kind}
      disabled={disabled}
      onPress={() => void pickAndInstall()}
    />
  );
}
