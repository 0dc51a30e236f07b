import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { href } from './routes';
import { ScrollScreen } from './screen';

interface NotFoundProps {
  /** What was asked for: "creature", "egg". */
  what?: string;
  /** Its id, which Search is offered. */
  id?: string;
}

export function NotFoundScreen({ what = 'page', id }: NotFoundProps): ReactNode {
  const message =
    id === undefined
      ? 'The link may be mistyped or cut short.'
      : 'The link may be mistyped or made with other game data, or an update removed it.';
  return (
    <ScrollScreen title="Not found" parent="/">
      <EmptyState icon={SearchX} title={`No such ${what}`} message={message}>
        <Button label="Search for it" kind="primary" href={href('/search', { q: id })} />
        <Button label="Open the Dex" href="/" />
      </EmptyState>
    </ScrollScreen>
  );
}
