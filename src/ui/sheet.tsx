import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from './button';
import { Gradually } from './gradually';
import { Heading } from './text';
import { radius, space } from './theme';
import { ToastHost } from './toast';
import { useWideWindow } from './use-wide-window';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For a long list: the sheet takes a fixed height and leaves scrolling and padding to its content. */
  tall?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel, open for as long as it is rendered: at the bottom of a phone, in the middle of a wide window. */
export function Sheet({ title, onClose, tall = false, footer, children }: SheetProps): ReactNode {
  const wide = useWideWindow();
  // The long press that opened a sheet can end as a click on the scrim, which must not close it again.
  const pressBeganOnScrim = useRef(false);
  // It is rendered in the background, after the press that opened it has been answered.
  if (!useDeferredValue(true, false)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        accessibilityViewIsModal
        behavior="padding"
        style={[styles.stage, wide && styles.wideStage]}
      >
        <View style={[styles.panel, wide && styles.widePanel, tall && styles.tall]}>
          <View style={styles.header}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          {tall ? (
            <Gradually>{children}</Gradually>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll}>
              <View style={styles.content}>{children}</View>
            </ScrollView>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
        {/* After the panel, so that focus starts inside the panel. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={() => (pressBeganOnScrim.current = true)}
          onPress={() => pressBeganOnScrim.current && onClose()}
          style={styles.scrim}
        />
        <ToastHost inSheet />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  // Reversed, so that the panel comes first for the keyboard and a toast is drawn above it.
  stage: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', paddingTop: runtime.insets.top + space.xl },
  wideStage: { justifyContent: 'center' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    paddingBottom: runtime.insets.bottom,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  widePanel: { maxHeight: '90%', borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  tall: { height: 680 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  footer: { paddingTop: space.sm },
  scroll: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
