import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from './theme';
import type { ColorName } from './tokens';

interface Props {
  /** What it shows, in words: "Net carbs 18.4 of 20 g". */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = 'accent' }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = max > 0 ? Math.min(100, Math.round((100 * value) / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.line, overflow: 'hidden' },
  filled: { height: 8, borderRadius: 4 },
}));
