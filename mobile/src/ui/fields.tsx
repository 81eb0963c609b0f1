import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from './announce';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Text, typeSize } from './text';
import { themedStyles, useColors } from './theme';
import { RADIUS, TOUCH } from './tokens';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text box whose label is only for screen readers. */
export function Input({ label, style, ...rest }: InputProps): ReactNode {
  const { muted, accent } = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={muted}
      cursorColor={accent}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
}

interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, ...rest }: TextFieldProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Column gap={6}>
      <Text variant="label">{rest.label}</Text>
      <Input
        aria-invalid={error !== undefined}
        style={error !== undefined && styles.invalid}
        {...rest}
      />
      {error !== undefined && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
        {...props}
      />
      <View style={styles.lens}>
        <Icon glyph={Search} color="muted" size={20} />
      </View>
      {props.value !== '' && (
        <IconButton
          label="Clear text"
          glyph={X}
          color="muted"
          style={styles.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    fontSize: typeSize(16, 23).fontSize,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  search: { justifyContent: 'center' },
  searchInput: { paddingHorizontal: TOUCH },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
}));
