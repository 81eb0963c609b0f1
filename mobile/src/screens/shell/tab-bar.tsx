import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { COLUMN_WIDTH, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export const TABS = [
  { name: '(categories)', label: 'Categories', glyph: LayoutGrid },
  { name: 'all', label: 'All', glyph: List },
  { name: 'bookmarks', label: 'Bookmarks', glyph: Bookmark },
  { name: 'search', label: 'Search', glyph: Search },
  { name: 'settings', label: 'Settings', glyph: Settings },
];

export const SIDEBAR_WIDTH = 220;

function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}

interface Props extends BottomTabBarProps {
  /** A sidebar, in place of a bar at the foot. */
  isBeside: boolean;
}

export function TabBar({ state, navigation, insets, isBeside }: Props): ReactNode {
  const styles = useStyles();
  if (useIsKeyboardUp() && !isBeside) return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={
        isBeside
          ? [styles.sidebar, { paddingTop: insets.top }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isBeside && (
        <Text variant="bar" color="accent" style={styles.name}>
          Keto Recipe
        </Text>
      )}
      <View role="tablist" style={isBeside ? styles.sideTabs : styles.tabs}>
        {TABS.map(({ name, label, glyph }) => {
          const isOpen = state.routes[state.index]?.name === name;
          const color = isOpen ? 'accent' : 'muted';
          function open(): void {
            // The event takes an open tab's stack back to its first screen.
            const target = state.routes.find((route) => route.name === name)?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            if (!isOpen) navigation.navigate(name);
          }
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isOpen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              style={isBeside ? [styles.sideTab, isOpen && styles.openSideTab] : styles.tab}
              onPress={open}
            >
              <Icon glyph={glyph} size={23} color={color} />
              <Text
                variant={isBeside ? 'body' : 'tab'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isOpen && styles.open}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: '17%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  sidebar: {
    width: SIDEBAR_WIDTH,
    paddingHorizontal: 12,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  name: { paddingHorizontal: 12, paddingTop: 26, paddingBottom: 20 },
  sideTabs: { gap: 4 },
  sideTab: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  openSideTab: { backgroundColor: colors.accentTint },
  open: { fontWeight: '700' },
}));
