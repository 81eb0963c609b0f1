import { formatClock, isFinished, remainingMs, type Timer } from '@keto/core/timers/timer';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Stopwatch from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreference } from '../../data/queries/preferences';
import { ring } from '../../platform/alarms';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { MARGIN, TOUCH } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TimerCards } from './timer-cards';
import { useNow } from './use-now';
import { useTimerCommands } from './use-timers';

/** A timer that ended longer ago than this shows as finished, but no longer sounds. */
const RING_FOR_MS = 5 * 60 * 1000;

interface Props {
  timers: Timer[];
  /** Cook mode has cards of its own, so there it only rings. */
  isShown: boolean;
}

/** The timer that ends next, over every screen. It also sounds the alarm. */
export function TimerBar({ timers, isShown }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const now = useNow();
  const { remove } = useTimerCommands();
  const isHeardAway = usePreference('ringsWhenAway');
  const [isOpen, setIsOpen] = useState(false);

  const isRinging = timers.some(
    (timer) => timer.state === 'running' && now >= timer.endsAt && now - timer.endsAt < RING_FOR_MS,
  );
  useEffect(() => (isRinging ? ring() : undefined), [isRinging]);

  const endOf = (timer: Timer): number =>
    timer.state === 'running' ? timer.endsAt : Number.MAX_VALUE;
  const [next] = [...timers].sort((a, b) => endOf(a) - endOf(b));
  if (!next || !isShown) return null;
  const isUp = isFinished(next, now);
  const clock = formatClock(remainingMs(next, now));
  const color = isUp ? 'danger' : 'accent';
  return (
    <View
      role="region"
      aria-label="Timers"
      style={[styles.bar, isUp && styles.up, { paddingTop: top }]}
    >
      <Row>
        <Touchable
          accessibilityHint="Shows all timers"
          style={styles.summary}
          onPress={() => setIsOpen(true)}
        >
          <Icon glyph={isUp ? BellRing : Stopwatch} color={color} size={20} />
          <Text
            variant="figure"
            color={color}
            role={isUp ? 'alert' : undefined}
            style={styles.clock}
          >
            {isUp ? 'Time is up' : clock}
          </Text>
          <Fill>
            <Text variant="small" numberOfLines={1}>
              {next.state === 'paused' ? `Paused. ${next.label}` : next.label}
            </Text>
            {!isHeardAway && !isUp && (
              <Text variant="small" color="muted" numberOfLines={1}>
                Keep the app open to hear it
              </Text>
            )}
          </Fill>
          {timers.length > 1 && (
            <Text variant="label" color={color}>{`+${timers.length - 1}`}</Text>
          )}
        </Touchable>
        {isUp && (
          <Button kind="plain" label="Stop" aria-label="Stop timer" onPress={() => remove(next)} />
        )}
      </Row>
      {isOpen && (
        <Sheet title="Timers" onClose={() => setIsOpen(false)}>
          <TimerCards />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: MARGIN, backgroundColor: colors.accentTint },
  up: { backgroundColor: colors.dangerTint },
  summary: { flex: 1, minHeight: TOUCH + 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  clock: { fontVariant: ['tabular-nums'], flexShrink: 1 },
}));
