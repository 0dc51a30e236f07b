import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { insertRow, moveRow, removeRow, renameRow } from '@/rules/tiers';
import { Button } from '@/ui/button';
import { askForText } from '@/ui/dialogs';
import { Sheet } from '@/ui/sheet';
import type { TierLists } from './use-tier-lists';

interface RowSheetProps {
  index: number;
  lists: TierLists;
  onClose: () => void;
}

export function RowSheet({ index, lists: { list, editRows, editWithUndo }, onClose }: RowSheetProps): ReactNode {
  const { rows } = list;
  const row = rows[index];
  if (!row) return null;
  const rename = async (): Promise<void> => {
    onClose();
    const label = await askForText({ title: 'Rename row', label: 'Label', initial: row.label });
    if (label !== null) editRows((current) => renameRow(current, index, label));
  };
  const moveTo = (to: number): void => {
    onClose();
    editRows((current) => moveRow(current, index, to));
  };
  const remove = (): void => {
    onClose();
    editWithUndo(
      `Removed row ${row.label}`,
      (current) => removeRow(current, index),
      (now) => insertRow(now, index, row),
    );
  };
  return (
    <Sheet title={`Row ${row.label}`} onClose={onClose}>
      <Button label="Rename row" icon={Pencil} onPress={() => void rename()} />
      <Button label="Move up" icon={ArrowUp} disabled={index === 0} onPress={() => moveTo(index - 1)} />
      <Button
        label="Move down"
        icon={ArrowDown}
        disabled={index === rows.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <Button label="Remove row" kind="danger" icon={Trash} disabled={rows.length === 1} onPress={remove} />
    </Sheet>
  );
}
