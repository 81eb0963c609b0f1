import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { IS_TEXT_LARGE, Text } from './text';
import { useColors } from './theme';
import { RADIUS, TOUCH, type ColorName } from './tokens';
import { RowTouchable, Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  neutral: { ground: 'line', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
  /** Shares its row's width with the buttons beside it. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  glyph,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled === true || busy}
      style={[
        styles.button,
        ground ? { backgroundColor: colors[ground] } : styles.plain,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        glyph && !IS_TEXT_LARGE && <Icon glyph={glyph} color={ink} size={20} />
      )}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph: Glyph;
  color?: ColorName;
  filled?: boolean;
  /** `tinted` stands beside a Button; `floating` lies over a picture. */
  kind?: 'bare' | 'tinted' | 'floating';
}

export function IconButton({
  label,
  glyph,
  color,
  filled,
  kind = 'bare',
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const looks = {
    bare: null,
    tinted: [styles.square, { backgroundColor: colors.accentTint }],
    floating: { backgroundColor: colors.background },
  };
  return (
    <Touchable aria-label={label} style={[styles.icon, looks[kind], style]} {...rest}>
      <Icon
        glyph={glyph}
        color={color ?? (kind === 'tinted' ? 'accent' : 'text')}
        filled={filled}
      />
    </Touchable>
  );
}

type RowButtonProps = Pick<
  IconButtonProps,
  'label' | 'glyph' | 'color' | 'filled' | 'toggled' | 'onPress'
>;

/** The bare icon button at the end of a row in a long list. */
export function RowButton({ label, glyph, color, filled, ...rest }: RowButtonProps): ReactNode {
  return (
    <RowTouchable aria-label={label} style={styles.icon} {...rest}>
      <Icon glyph={glyph} color={color} filled={filled} />
    </RowTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
  },
  plain: { minHeight: TOUCH, paddingHorizontal: 10 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { textAlign: 'center', flexShrink: 1 },
  icon: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: 50, height: 50, borderRadius: RADIUS },
});
