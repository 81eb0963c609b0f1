import { router } from 'expo-router';
import { use, type KeyboardEvent, type MouseEvent, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SwipeContext } from './swipe-context';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Makes it a link to a route. `onPress` runs too. */
  href?: string;
  onPress?: () => void;
  /** For a button that stays on or off, such as Bookmark. */
  toggled?: boolean;
}

const IS_WEB = Platform.OS === 'web';

/** Everything that can be tapped: it shows the press, and works from a keyboard. */
export function Touchable({
  style,
  href,
  onPress,
  toggled,
  disabled,
  role = href ? 'link' : 'button',
  ...rest
}: TouchableProps): ReactNode {
  const swipe = use(SwipeContext);

  function press(event: GestureResponderEvent): void {
    if (href && IS_WEB) {
      const { metaKey, ctrlKey, shiftKey } = event as unknown as MouseEvent;
      if (metaKey || ctrlKey || shiftKey) return;
      event.preventDefault();
    }
    if (swipe?.current) return;
    onPress?.();
    if (href) router.navigate(href);
  }

  // react-native-web gives the space bar to buttons alone.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || href || disabled) return;
    event.preventDefault();
    onPress?.();
  }

  const platformProps = IS_WEB
    ? { href, onKeyDown: pressOnSpace, 'aria-pressed': toggled }
    : toggled !== undefined && { 'aria-selected': toggled };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...platformProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
