import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import type { EntryRef } from '@/schema/entry-key';
import { Chip } from './chip';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Monogram } from './monogram';
import { PackImage } from './pack-image';
import { entryHref } from './routes';

/** Shown for a personal record that points to something which the installed pack lacks. */
export const REMOVED_IN_UPDATE = 'Removed in update';

export function EntryIcon({ entry, size = 36 }: { entry: Omit<EntryRef, 'key'>; size?: number }): ReactNode {
  return entry.icon === null ? <Monogram name={entry.name} size={size} /> : <PackImage path={entry.icon} size={size} />;
}

/** A list row that opens an entry. */
export function EntryRow({ entry, ...props }: { entry: EntryRef } & Partial<ListRowProps>): ReactNode {
  return <ListRow title={entry.name} leading={<EntryIcon entry={entry} />} href={entryHref(entry.key)} {...props} />;
}

/** A chip that opens an entry. `label` replaces the name, as in "3 × Iron Ore". */
export function EntryChip({
  entry,
  label,
  onPress,
}: {
  entry: EntryRef;
  label?: string;
  onPress?: () => void;
}): ReactNode {
  return (
    <Chip
      label={label ?? entry.name}
      leading={entry.icon !== null && <PackImage path={entry.icon} size={24} />}
      href={entryHref(entry.key)}
      onPress={onPress}
    />
  );
}

export function RemovedRow(props: Partial<ListRowProps>): ReactNode {
  return <ListRow title={REMOVED_IN_UPDATE} leading={<Icon glyph={CircleOff} size={28} tone="muted" />} {...props} />;
}
