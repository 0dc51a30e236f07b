import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRecordWriter } from '@/data/personal/use-records';
import { type MapPin, mapPinRecords } from '@/schema/personal/map';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { offerUndo } from '@/ui/toast';
import { formatPoint } from './marker-text';
import { Panel } from './panel';

export function useDeletePin(): (id: string, pin: MapPin) => void {
  const writer = useRecordWriter(mapPinRecords);
  return (id, pin) => {
    void writer.remove([id]);
    offerUndo('Pin deleted', () => void writer.put(id, pin));
  };
}

interface PinPanelProps {
  id: string;
  pin: MapPin;
  onEdit: () => void;
  onClose: () => void;
}

export function PinPanel({ id, pin, onEdit, onClose }: PinPanelProps): ReactNode {
  const deletePin = useDeletePin();
  return (
    <Panel title="Your pin" subtitle={formatPoint(pin)} look="pin" onClose={onClose}>
      {pin.note !== '' && <Text selectable>{pin.note}</Text>}
      <Row wrap>
        <Button label="Edit pin" icon={Pencil} onPress={onEdit} />
        <Button label="Delete pin" icon={Trash} kind="danger" onPress={() => deletePin(id, pin)} />
      </Row>
    </Panel>
  );
}
