import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textSize } from '@/platform/text-size';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, TOUCH_TARGET } from './theme';
import { useColors } from './use-colors';

/** Far beyond any real search; it keeps a pasted page from being searched for. */
const MAX_SEARCH_LENGTH = 200;

interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

interface InputProps extends FieldProps {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

function Input({ label, invalid, before, after, ...props }: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={useColors().muted}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={styles.input}
      />
      {after}
    </View>
  );
}

export function TextField({ hint, error, ...props }: FieldProps & { hint?: string; error?: string | null }): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <Input {...props} invalid={Boolean(error)} />
      {note !== undefined && (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Column>
  );
}

export function SearchField(props: FieldProps): ReactNode {
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      {...props}
      before={<Icon glyph={Search} tone="muted" />}
      after={props.value !== '' && <IconButton label="Clear text" icon={X} onPress={() => props.onChangeText('')} />}
    />
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.lg + 4,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingRight: space.md,
    paddingVertical: space.sm,
    // iOS Safari zooms the page in on a field with smaller text.
    fontSize: textSize(16),
    color: colors.text,
    // The box shows the focus.
    _web: { outlineStyle: 'none' },
  },
}));
