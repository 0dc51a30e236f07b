import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

// iOS shows one modal at a time: close a sheet before asking, or put the question inside that sheet.

interface Confirmation {
  title: string;
  message: string;
  /** The verb on the button: "Delete", never "OK". */
  confirmLabel: string;
  destructive?: boolean;
}

interface TextRequest {
  title: string;
  label: string;
  initial?: string;
  confirmLabel?: string;
  maxLength?: number;
  allowEmpty?: boolean;
}

const MAX_NAME_LENGTH = 60;

const dialogAtom = atom<ReactNode>(null);

function openDialog<Answer>(render: (answer: (value: Answer) => void) => ReactNode): Promise<Answer> {
  const store = getDefaultStore();
  return new Promise((resolve) => {
    store.set(
      dialogAtom,
      render((value) => {
        store.set(dialogAtom, null);
        resolve(value);
      }),
    );
  });
}

function Choices({ onCancel, children }: { onCancel: () => void; children: ReactNode }): ReactNode {
  return (
    <Row wrap style={{ justifyContent: 'flex-end' }}>
      <Button label="Cancel" onPress={onCancel} />
      {children}
    </Row>
  );
}

export function askToConfirm({ title, message, confirmLabel, destructive }: Confirmation): Promise<boolean> {
  return openDialog<boolean>((answer) => (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text>{message}</Text>
      <Choices onCancel={() => answer(false)}>
        <Button label={confirmLabel} kind={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
      </Choices>
    </Sheet>
  ));
}

function TextDialog({ request, answer }: { request: TextRequest; answer: (text: string | null) => void }): ReactNode {
  const { title, label, initial = '', confirmLabel = 'Save', maxLength = MAX_NAME_LENGTH, allowEmpty } = request;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const submit = (): void => {
    if (text.trim() === '' && !allowEmpty) setError(`${label} cannot be empty.`);
    else answer(text.trim());
  };
  // A stray tap beside the dialog must not throw typed text away.
  const close = (): void => (text === initial ? answer(null) : setError(`Choose ${confirmLabel} or Cancel.`));
  return (
    <Sheet title={title} onClose={close}>
      <TextField
        label={label}
        value={text}
        onChangeText={(next) => {
          setText(next);
          setError(null);
        }}
        onSubmitEditing={submit}
        error={error}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
      />
      <Choices onCancel={() => answer(null)}>
        <Button label={confirmLabel} kind="primary" onPress={submit} />
      </Choices>
    </Sheet>
  );
}

/** Resolves to the trimmed text, or to null when the player cancels. */
export function askForText(request: TextRequest): Promise<string | null> {
  return openDialog<string | null>((answer) => <TextDialog request={request} answer={answer} />);
}

export function DialogHost(): ReactNode {
  return useAtomValue(dialogAtom);
}
