import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { contentCache } from '@/data/content/use-content';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { messageOf } from '@/ui/format';

interface FailureProps {
  title: string;
  message: string;
  retry: () => void;
  children?: ReactNode;
}

export function Failure({ title, message, retry, children }: FailureProps): ReactNode {
  return (
    <ScrollView role="alert" style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button label="Try again" kind="primary" onPress={retry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}

/** Keeps an error within its screen: the tab bar and every other screen go on working. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { message: string | null }> {
  override state: { message: string | null } = { message: null };

  static getDerivedStateFromError(error: unknown): { message: string } {
    return { message: messageOf(error) };
  }

  private readonly retry = (): void => {
    contentCache.removeQueries({ predicate: (query) => query.state.status === 'error' });
    this.setState({ message: null });
  };

  override render(): ReactNode {
    const { message } = this.state;
    if (message === null) return this.props.children;
    return (
      <Failure
        title="This screen ran into a problem"
        message={`Your saved data is safe. ${message}`}
        retry={this.retry}
      >
        <Button label="Open Settings" href="/settings" />
      </Failure>
    );
  }
}

const styles = StyleSheet.create(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
