import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { findLink, MAX_CODE_LENGTH } from '@/rules/share-codec';
import { Button, IconButton } from './button';
import { damagedLinkMessage } from './share-link';
import { Sheet } from './sheet';
import { TextField } from './text-field';

const MAX_MESSAGE_LENGTH = 2 * MAX_CODE_LENGTH;

/** Takes a link of any kind, or a whole message that holds one, and opens its preview. */
export function OpenLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [message, setMessage] = useState('');
  const [error, setError] = useState<string | null>(null);
  const open = (): void => {
    const link = findLink(message);
    if (link === null) return setError('There is no link to a tier list, team or talent plan in this text.');
    if (link.code === null) return setError(damagedLinkMessage(link.kind));
    onClose();
    return router.push(`/${link.kind}#${link.code}`);
  };
  return (
    <Sheet title="Open a link" onClose={onClose}>
      <TextField
        label="Link or message"
        hint="Paste a link to a tier list, team or talent plan. The whole message will do."
        value={message}
        onChangeText={(text) => {
          setMessage(text);
          setError(null);
        }}
        onSubmitEditing={open}
        error={error}
        maxLength={MAX_MESSAGE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        autoFocus
      />
      <Button label="Open" kind="primary" onPress={open} />
    </Sheet>
  );
}

/** "Open a link" for a screen's header. From a menu, render `OpenLinkSheet` yourself. */
export function OpenLinkButton(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Open a link" icon={ClipboardPaste} onPress={() => setOpen(true)} />
      {open && <OpenLinkSheet onClose={() => setOpen(false)} />}
    </>
  );
}
