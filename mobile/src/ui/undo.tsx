import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Fill, Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { MARGIN, RADIUS, TOUCH } from './tokens';
import { Touchable } from './touchable';

const UNDO_MS = 5000;

interface Offer {
  message: string;
  undo: () => void;
  expiresAt: number;
}

interface Undo {
  offerUndo: (message: string, undo: () => void) => void;
  /** Goes under the screen's content. */
  undoBar: ReactNode;
}

/** Each removal can be undone for its own five seconds, the latest first. */
export function useUndo(): Undo {
  const styles = useStyles();
  const [offers, setOffers] = useState<Offer[]>([]);
  const latest = offers[offers.length - 1];

  useEffect(() => {
    const [oldest] = offers;
    if (!oldest) return;
    const timeout = setTimeout(() => setOffers(offers.slice(1)), oldest.expiresAt - Date.now());
    return () => clearTimeout(timeout);
  }, [offers]);

  const offerUndo = useCallback((message: string, undo: () => void) => {
    const expiresAt = Date.now() + UNDO_MS;
    AccessibilityInfo.announceForAccessibility(message);
    setOffers((earlier) => [...earlier, { message, undo, expiresAt }]);
  }, []);

  function undoLatest(): void {
    latest?.undo();
    setOffers(offers.slice(0, -1));
  }

  const undoBar = latest && (
    <Row role="alert" style={styles.bar}>
      <Fill>
        <Text color="background" numberOfLines={2}>
          {latest.message}
        </Text>
      </Fill>
      <Touchable aria-label="Undo" style={styles.button} onPress={undoLatest}>
        <Text variant="strong" color="accentTint">
          Undo
        </Text>
      </Touchable>
    </Row>
  );
  return { offerUndo, undoBar };
}

const useStyles = themedStyles((colors) => ({
  bar: {
    marginHorizontal: MARGIN,
    marginVertical: 8,
    paddingLeft: MARGIN,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
  },
  button: { minHeight: TOUCH, paddingHorizontal: MARGIN, justifyContent: 'center' },
}));
