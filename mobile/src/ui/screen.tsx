import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocus } from '../platform/screen-focus';
import { IconButton } from './button';
import { useFieldInView } from './field-in-view';
import { Fill, Row } from './layout';
import { usePageTitle } from './page-title';
import { Text } from './text';
import { themedStyles } from './theme';
import { COLUMN_WIDTH, MARGIN, PAGE_WIDTH } from './tokens';

/** A link or a reload can open a screen that has nothing behind it. */
export function goBack(otherwise = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

export function BackButton({ floating }: { floating?: boolean }): ReactNode {
  return (
    <IconButton
      label="Back"
      glyph={ChevronLeft}
      kind={floating ? 'floating' : 'bare'}
      onPress={() => goBack()}
    />
  );
}

interface ScreenProps {
  title: string;
  /** Before the title, such as a BackButton. Without it the screen is a tab's, with a large title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Uses a tablet's whole width, instead of one readable column. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({ title, leading, actions, wide, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const focus = useScreenFocus();
  usePageTitle(title);
  return (
    <View
      role="main"
      {...focus}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.page, { maxWidth: wide ? PAGE_WIDTH : COLUMN_WIDTH }]}>
        <Row gap={2} style={leading ? styles.bar : styles.largeBar}>
          {leading}
          <Fill>
            <Text variant={leading ? 'bar' : 'display'} level={1} numberOfLines={2}>
              {title}
            </Text>
          </Fill>
          {actions}
        </Row>
        {children}
      </View>
    </View>
  );
}

/** A screen's scrolling content, inside the margins. */
export function Body({ contentContainerStyle, ...rest }: ScrollViewProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const fieldInView = useFieldInView();
  return (
    <ScrollView
      {...fieldInView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom: bottom + 24 }, contentContainerStyle]}
      {...rest}
    />
  );
}

/** The screen's main actions, fixed under its content. */
export function Footer({
  children,
  aboveTabs,
}: {
  children: ReactNode;
  aboveTabs?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(aboveTabs ? 0 : bottom, 12) }]}>
      <Row style={styles.footerRow}>{children}</Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  page: { flex: 1, width: '100%' },
  bar: { minHeight: 56, paddingHorizontal: 4 },
  largeBar: {
    minHeight: 68,
    paddingLeft: MARGIN,
    paddingRight: 6,
    paddingTop: 16,
    paddingBottom: 8,
  },
  body: { paddingHorizontal: MARGIN, paddingTop: 4, gap: 24 },
  footer: {
    paddingHorizontal: MARGIN,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.background,
    alignItems: 'center',
  },
  footerRow: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * MARGIN },
}));
