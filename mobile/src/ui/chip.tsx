import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { TOUCH } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph?: Glyph;
  /** Makes it a choice that is on or off. */
  selected?: boolean;
  /** Shows something that is in force, which a tap takes away. */
  removable?: boolean;
}

export function Chip({ label, glyph, selected, removable, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const idleInk = removable ? 'accent' : 'text';
  const ink = selected ? 'onAccent' : idleInk;
  return (
    <Touchable
      aria-label={removable ? `Remove ${label}` : label}
      toggled={selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected, removable && styles.removable]}>
        {glyph && <Icon glyph={glyph} size={16} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon glyph={X} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips, of which one is chosen. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  return (
    <Row wrap gap={6} role="group" aria-label={label} style={useStyles().label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH, justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    minWidth: TOUCH,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  removable: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
