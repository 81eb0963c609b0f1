import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './icon';
import { SwipeContext } from './swipe-context';
import { themedStyles } from './theme';

const THRESHOLD = 90;

interface Props {
  /** If it rejects, the row slides back. */
  onRemove: () => Promise<unknown>;
  children: ReactNode;
}

/** Swipe either way to remove. It needs a GestureHandlerRootView above it, and a key in a list. */
export function SwipeToRemove({ onRemove, children }: Props): ReactNode {
  const styles = useStyles();
  const isSwiping = useRef(false);
  const bin = <Icon glyph={Trash} color="danger" />;
  const underneath = (): ReactNode => (
    <View style={styles.underneath}>
      {bin}
      {bin}
    </View>
  );
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      renderLeftActions={underneath}
      renderRightActions={underneath}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => void onRemove().catch(() => row.current?.close())}
    >
      <SwipeContext value={isSwiping}>{children}</SwipeContext>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  underneath: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 24,
    backgroundColor: colors.dangerTint,
  },
}));
