import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Fill } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { TOUCH, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Wording {
  label: string;
  detail?: string;
}

function Words({ label, detail, color }: Wording & { color?: ColorName }): ReactNode {
  return (
    <Fill>
      <Text color={color}>{label}</Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </Fill>
  );
}

interface ActionRowProps extends Wording, Omit<TouchableProps, 'children'> {
  glyph?: Glyph;
  danger?: boolean;
  /** Whether it opens another view, as a link does. */
  leadsOn?: boolean;
}

export function ActionRow({
  label,
  detail,
  glyph,
  danger,
  leadsOn,
  ...rest
}: ActionRowProps): ReactNode {
  return (
    <Touchable aria-label={label} accessibilityHint={detail} style={useStyles().row} {...rest}>
      {glyph && <Icon glyph={glyph} color={danger ? 'danger' : 'accent'} />}
      <Words label={label} detail={detail} color={danger ? 'danger' : 'text'} />
      {leadsOn || rest.href ? <Icon glyph={ChevronRight} color="muted" size={18} /> : null}
    </Touchable>
  );
}

interface Checkable {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the switch, which a bare platform switch is too small a target to be. */
export function SwitchRow({ label, detail, checked, onChange }: Wording & Checkable): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Words label={label} detail={detail} />
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

interface CheckRowProps extends Checkable {
  label: string;
  /** Drawn in place of the label. */
  children?: ReactNode;
}

export function CheckRow({ label, checked, onChange, children }: CheckRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.checkRow}
    >
      <View style={[styles.tick, checked && styles.ticked]}>
        {checked && <Icon glyph={Check} size={15} color="onAccent" />}
      </View>
      {children ?? <Words label={label} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  checkRow: {
    minHeight: TOUCH,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  track: { width: 48, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card },
  tick: {
    width: 23,
    height: 23,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
