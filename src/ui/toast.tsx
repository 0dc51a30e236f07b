import { atom, getDefaultStore, useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './icon';
import { Text } from './text';
import { FLOATING_SHADOW, leaf, space, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface Toast {
  message: string;
  action?: { label: string; run: () => void };
  /** Stays until it is dismissed: for a failure that must not be missed. */
  lasting?: boolean;
}

const PLAIN_MILLISECONDS = 4000;
const WITH_ACTION_MILLISECONDS = 10_000;

const store = getDefaultStore();
const toastAtom = atom<Toast | null>(null);
/** A sheet covers the app's own host, so the host of the topmost sheet shows the toast. */
const sheetHostsAtom = atom<string[]>([]);

const dismissToast = (): void => store.set(toastAtom, null);

export function showToast(toast: Toast): void {
  store.set(toastAtom, toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function offerUndo(message: string, undo: () => void): void {
  showToast({ message, action: { label: 'Undo', run: undo } });
}

function ToastView({ toast, floating }: { toast: Toast; floating: boolean }): ReactNode {
  const { message, action } = toast;
  useEffect(() => {
    if (toast.lasting) return undefined;
    const timer = setTimeout(dismissToast, toast.action ? WITH_ACTION_MILLISECONDS : PLAIN_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View testID="toast" style={[styles.toast, floating ? styles.floating : styles.inLine]}>
      <Text tone="onInverse" style={styles.message}>
        {message}
      </Text>
      <View style={styles.controls}>
        {action && (
          <Touchable
            style={styles.control}
            onPress={() => {
              dismissToast();
              action.run();
            }}
          >
            <Text variant="name" style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
        <Touchable aria-label="Dismiss" style={styles.control} onPress={dismissToast}>
          <Icon glyph={X} size={18} tone="onInverse" />
        </Touchable>
      </View>
    </View>
  );
}

export function ToastHost({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const id = useId();
  const toast = useAtomValue(toastAtom);
  const topSheet = useAtomValue(sheetHostsAtom).at(-1);
  useEffect(() => {
    if (!inSheet) return undefined;
    store.set(sheetHostsAtom, (hosts) => [...hosts, id]);
    return () => store.set(sheetHostsAtom, (hosts) => hosts.filter((host) => host !== id));
  }, [id, inSheet]);
  return (
    <View role="status" style={inSheet ? styles.aboveSheet : styles.aboveTabs}>
      {toast && topSheet === (inSheet ? id : undefined) && <ToastView toast={toast} floating={!inSheet} />}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  // With no height of its own, the host never takes a press that was meant for the screen.
  aboveTabs: {
    position: 'absolute',
    zIndex: 2,
    left: space.md,
    right: space.md,
    bottom: space.md,
    height: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // A tall sheet gives way to it, so that its title and Close stay in view.
  aboveSheet: { zIndex: 2, width: '100%', maxWidth: 560, alignItems: 'center', paddingHorizontal: space.md },
  floating: { position: 'absolute' },
  inLine: { marginBottom: space.sm },
  toast: {
    ...leaf,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 520,
    paddingLeft: space.lg,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.md },
  controls: { flexDirection: 'row' },
  control: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  action: { color: colors.accent },
}));
