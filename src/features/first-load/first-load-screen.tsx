import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { hasFault, type InstallError } from '@/data/install/install-error';
import { dismissOutcome, installIfMissing, installStatusAtom } from '@/data/install/installer';
import { expectedBundleBytes } from '@/platform/content-origin';
import { onReconnect } from '@/platform/network';
import { APP_NAME, FAN_MADE_NOTICE } from '@/ui/about';
import { Button } from '@/ui/button';
import { InstallFailure, InstallFromFileButton, InstallProgress, percentOf } from '@/ui/install-parts';
import { Card, Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { LanternScene } from './lantern-scene';

function connectOnceMessage(): string {
  const megabytes = Math.max(1, Math.round(expectedBundleBytes() / 1e6));
  return `Connect once to download the game data${Number.isNaN(megabytes) ? '' : ` (about ${megabytes} MB)`}`;
}

function Failed({ error }: { error: InstallError }): ReactNode {
  const hasNoConnection = hasFault(error, 'offline', 'unreachable');
  return (
    <>
      <Heading>{hasNoConnection ? connectOnceMessage() : 'The game data was not installed'}</Heading>
      <InstallFailure message={error.message} quiet={hasNoConnection} retry={() => void installIfMissing()} />
      <InstallFromFileButton kind="quiet" />
    </>
  );
}

function Cancelled(): ReactNode {
  return (
    <>
      <Heading>Cancelled</Heading>
      <Text tone="muted">The app needs the game data. A download carries on from where it stopped.</Text>
      <Button label="Download" kind="primary" icon={Download} onPress={() => void installIfMissing()} />
      <InstallFromFileButton kind="quiet" />
    </>
  );
}

export function FirstLoadScreen(): ReactNode {
  const status = useAtomValue(installStatusAtom);
  const isCancelled = status.state === 'cancelled';

  useEffect(() => {
    void installIfMissing();
    return dismissOutcome;
  }, []);
  // A download that the player stopped stays stopped.
  useEffect(() => (isCancelled ? undefined : onReconnect(() => void installIfMissing())), [isCancelled]);

  return (
    <ScrollView contentContainerStyle={styles.page} tabIndex={0}>
      <View style={styles.content}>
        <Column gap="xs" style={styles.welcome}>
          <LanternScene percent={status.state === 'working' ? percentOf(status.progress) : 0} />
          <Heading level={1} center style={styles.line}>
            {APP_NAME}
          </Heading>
          <Text tone="muted" center style={styles.line}>
            {'One download, then it works offline.\nNo account, no tracking.'}
          </Text>
        </Column>
        <Card style={styles.card}>
          {status.state === 'failed' ? (
            <Failed error={status.error} />
          ) : isCancelled ? (
            <Cancelled />
          ) : (
            <InstallProgress status={status} waitingLabel="Looking for the game data…" />
          )}
        </Card>
        <Text variant="caption" tone="muted" center>
          {FAN_MADE_NOTICE}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((_theme, { insets }) => ({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: insets.top + space.lg,
    paddingBottom: insets.bottom + space.lg,
    paddingHorizontal: space.lg,
  },
  content: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.xl },
  welcome: { alignItems: 'center' },
  line: { maxWidth: '100%' },
  // As tall as the progress that it is about to show, so that nothing jumps.
  card: { minHeight: 152, justifyContent: 'center' },
}));
