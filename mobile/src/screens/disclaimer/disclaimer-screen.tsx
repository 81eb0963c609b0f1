import { DISCLAIMER } from '@keto/core/text/disclaimer';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Column, useIsWide } from '../../ui/layout';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';

export function DisclaimerText(): ReactNode {
  return (
    <Column>
      {DISCLAIMER.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Column>
  );
}

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // On a tall tablet, the foot of the screen is far from the words that the button answers.
  const wide = useIsWide();
  const button = <Button grow={!wide} label="I understand" onPress={onAccept} />;
  return (
    <View role="main" style={[styles.screen, { paddingTop: top }]}>
      <Body contentContainerStyle={styles.page}>
        <Column gap={8}>
          <View style={styles.mark}>
            <Icon glyph={ChefHat} size={34} color="onAccent" />
          </View>
          <Text variant="display" level={1}>
            Keto Recipe
          </Text>
          <Text color="muted">
            Rich food, few carbs, and every gram accounted for. It works offline.
          </Text>
        </Column>
        <Card style={styles.card}>
          <Text variant="heading" level={2}>
            Disclaimer
          </Text>
          <DisclaimerText />
        </Card>
        {wide && button}
      </Body>
      {!wide && <Footer>{button}</Footer>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    paddingTop: 24,
  },
  mark: {
    width: 64,
    height: 64,
    marginBottom: 8,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  card: { gap: 10, paddingVertical: 16, paddingHorizontal: 16 },
}));
