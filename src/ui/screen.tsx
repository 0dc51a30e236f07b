import { router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Settings from 'lucide-react-native/icons/settings';
import { createContext, type ReactNode, use, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCatalog } from '@/data/content/use-catalog';
import { setPageTitle } from '@/platform/page-title';
import { takeFocus } from '@/platform/screen-focus';
import { APP_NAME } from './about';
import { Badge } from './badge';
import { IconButton } from './button';
import { Heading } from './text';
import { contentWidth, space } from './theme';

export interface ScreenProps {
  title: string;
  /** Where Back leads when the app was opened on this screen. The five tab screens have none, and show Settings. */
  parent?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  width?: keyof typeof contentWidth | 'full';
  children: ReactNode;
}

/** Whether the tabs were opened above another screen, as when a creature's page shows it on the map. */
export const TabsPushed = createContext(false);

function Header({ title, parent, actions, width = 'text' }: Omit<ScreenProps, 'children'>): ReactNode {
  const { pack } = useCatalog();
  const hasBack = use(TabsPushed) || parent !== undefined;
  useFocusEffect(useCallback(() => setPageTitle(`${title} · ${APP_NAME}`), [title]));
  const header = useRef<ViewInstance>(null);
  useFocusEffect(useCallback(() => takeFocus(header.current), []));
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(parent ?? '/'));
  return (
    <View ref={header} style={[styles.header, styles[width], hasBack && styles.headerWithBack]}>
      {hasBack && <IconButton label="Back" icon={ArrowLeft} onPress={goBack} />}
      <View style={styles.titles}>
        <Heading level={1} variant={parent === undefined ? 'title' : 'heading'} style={styles.title}>
          {title}
        </Heading>
        {pack.sample && <Badge label="Sample data" kind="accent" />}
      </View>
      {actions}
      {parent === undefined && <IconButton label="Settings" icon={Settings} href="/settings" />}
    </View>
  );
}

function Frame({ footer, children, ...header }: ScreenProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      {children}
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.footerContent, styles[header.width ?? 'text']]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A screen whose content does its own scrolling and padding: a long list, a map. */
export function Screen({ children, ...props }: ScreenProps): ReactNode {
  return (
    <Frame {...props}>
      <View style={[styles.body, styles[props.width ?? 'text']]}>{children}</View>
    </Frame>
  );
}

/** A screen of sections that scroll as one page. */
export function ScrollScreen({ children, ...props }: ScreenProps): ReactNode {
  return (
    <Frame {...props}>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View style={[styles.page, styles[props.width ?? 'text']]}>{children}</View>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create(({ colors }, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  headerWithBack: { paddingLeft: space.xs },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
  body: { flex: 1 },
  // The last control can be scrolled clear of a toast.
  page: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 80 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  text: { width: '100%', maxWidth: contentWidth.text, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: contentWidth.wide, alignSelf: 'center' },
  full: { width: '100%' },
}));
