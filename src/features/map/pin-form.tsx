import { type ReactNode, useState } from 'react';
import { newRecordId, useRecordWriter } from '@/data/personal/use-records';
import type { MapLayer } from '@/schema/map';
import type { Point } from '@/schema/map-index';
import { type MapPin, mapPinRecords, MAX_PIN_NOTE_LENGTH } from '@/schema/personal/map';
import { Button } from '@/ui/button';
import { Fill, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

/** A pin that is being edited, or with no id, the place of a new one. */
export type PinDraft = Point & Partial<MapPin> & { id?: string };

/** Some keypads have a comma for the decimal point, or a true minus sign. */
function readCoordinate(text: string, one: number, other: number): { value: number; error: string | null } {
  const [min, max] = [Math.min(one, other), Math.max(one, other)];
  const plain = text.trim().replace(',', '.').replace('−', '-');
  const value = /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : Number.NaN;
  return { value, error: value >= min && value <= max ? null : `Enter a number from ${min} to ${max}.` };
}

interface PinFormProps {
  layer: MapLayer;
  draft: PinDraft;
  onSaved: (id: string, pin: MapPin) => void;
  onClose: () => void;
}

export function PinForm({ layer, draft, onSaved, onClose }: PinFormProps): ReactNode {
  const writer = useRecordWriter(mapPinRecords);
  const initial = { note: draft.note ?? '', x: String(draft.x), y: String(draft.y) };
  const [typed, setTyped] = useState(initial);
  const [refused, setRefused] = useState<'save' | 'close' | null>(null);
  const x = readCoordinate(typed.x, layer.bounds.left, layer.bounds.right);
  const y = readCoordinate(typed.y, layer.bounds.top, layer.bounds.bottom);

  const save = (): void => {
    if (x.error !== null || y.error !== null) return setRefused('save');
    const id = draft.id ?? newRecordId();
    const createdAt = draft.createdAt ?? Date.now();
    const pin = { layerId: layer.id, x: x.value, y: y.value, note: typed.note.trim(), createdAt };
    void writer.put(id, pin);
    onClose();
    onSaved(id, pin);
  };
  // A stray tap beside the sheet must not throw a note away.
  const close = (): void => (typed.note === initial.note ? onClose() : setRefused('close'));
  const field = (name: keyof typeof typed): { value: string; onChangeText: (text: string) => void } => ({
    value: typed[name],
    onChangeText: (text) => setTyped((current) => ({ ...current, [name]: text })),
  });
  return (
    <Sheet title={draft.id === undefined ? 'New pin' : 'Edit pin'} onClose={close}>
      <TextField
        label="Note"
        {...field('note')}
        error={refused === 'close' ? 'Choose Save pin or Cancel.' : null}
        maxLength={MAX_PIN_NOTE_LENGTH}
        onSubmitEditing={save}
        autoFocus
      />
      <Row style={{ alignItems: 'flex-start' }}>
        {(['x', 'y'] as const).map((axis) => (
          <Fill key={axis}>
            <TextField
              label={axis.toUpperCase()}
              {...field(axis)}
              error={refused === 'save' ? { x, y }[axis].error : null}
              keyboardType="numbers-and-punctuation"
              maxLength={24}
              onSubmitEditing={save}
            />
          </Fill>
        ))}
      </Row>
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Button label="Cancel" onPress={onClose} />
        <Button label="Save pin" kind="primary" onPress={save} />
      </Row>
    </Sheet>
  );
}
