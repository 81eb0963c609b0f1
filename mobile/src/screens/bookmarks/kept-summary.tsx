import BookX from 'lucide-react-native/icons/book-x';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { BESIDE_PICTURE, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { RecipeSummary, THUMBNAIL } from '../common/recipe-row';
import type { Kept } from './use-kept';

interface Props {
  kept: Kept;
  warning: string | undefined;
  /** How much of the note shows. */
  noteLines: number;
}

export function KeptSummary({
  kept: { recipe, title, note, reminder },
  warning,
  noteLines,
}: Props): ReactNode {
  const styles = useStyles();
  const noteLine = note !== undefined && (
    <Row gap={5} style={styles.note}>
      <View accessible role="img" aria-label="Has a note" style={styles.mark}>
        <Icon glyph={NotebookPen} size={14} color="accent" />
      </View>
      <Fill>
        <Text variant="small" color="muted" numberOfLines={recipe ? noteLines : 4}>
          {note}
        </Text>
      </Fill>
    </Row>
  );
  const reminderLine = reminder !== undefined && (
    <Text variant="label" color="accent">
      {reminder}
    </Text>
  );
  if (recipe)
    return (
      <RecipeSummary recipe={recipe} warning={warning}>
        {noteLine}
        {reminderLine}
      </RecipeSummary>
    );
  return (
    <>
      <View style={styles.gone}>
        <Icon glyph={BookX} color="muted" size={26} />
      </View>
      <View style={BESIDE_PICTURE}>
        <Text variant="strong">{title}</Text>
        {noteLine}
        {reminderLine}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  note: { alignItems: 'flex-start' },
  mark: { paddingTop: 2 },
  gone: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
}));
