import type { RecipeOutline } from '@keto/core/catalog/outline';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { BESIDE_PICTURE, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { MARGIN, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BookmarkButton } from './bookmark';
import { Photo } from './photo';

export const THUMBNAIL = { width: 72, height: 72, borderRadius: RADIUS };

interface SummaryProps {
  recipe: RecipeOutline;
  /** Why a search found it. */
  reason?: string;
  /** What it holds that the cook avoids. */
  warning?: string;
  /** A further line under the figures. */
  children?: ReactNode;
}

/** The thumbnail, title and figures of a row. Its parent lays them out in a row that wraps. */
export function RecipeSummary({ recipe, reason, warning, children }: SummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Photo picture={recipe} style={THUMBNAIL} />
      <View style={styles.words}>
        <Text variant="strong">{recipe.title}</Text>
        <View style={styles.figures}>
          <Text
            variant="label"
            color="accent"
            style={styles.carbs}
          >{`${recipe.netCarbsG.toFixed(1)} g net`}</Text>
          <Text variant="small" color="muted">{`${recipe.kcal} kcal`}</Text>
        </View>
        {reason !== undefined && (
          <Text variant="small" color="muted">
            {reason}
          </Text>
        )}
        {warning !== undefined && (
          <View style={styles.warning}>
            <Icon glyph={TriangleAlert} size={14} color="danger" />
            <Text variant="small" color="danger" style={styles.words}>
              {warning}
            </Text>
          </View>
        )}
        {children}
      </View>
    </>
  );
}

interface LinkRowProps {
  recipeId: string;
  /** The control at the row's end. */
  action: ReactNode;
  onOpen?: () => void;
  children: ReactNode;
}

export function LinkRow({ recipeId, action, onOpen, children }: LinkRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable href={`/recipe/${recipeId}`} onPress={onOpen} style={styles.link}>
        {children}
      </Touchable>
      {action}
    </View>
  );
}

export const RecipeRow = memo(function RecipeRow({
  onOpen,
  ...summary
}: SummaryProps & Pick<LinkRowProps, 'onOpen'>): ReactNode {
  const { id, title } = summary.recipe;
  return (
    <LinkRow recipeId={id} onOpen={onOpen} action={<BookmarkButton recipeId={id} title={title} />}>
      <RecipeSummary {...summary} />
    </LinkRow>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: MARGIN,
    paddingRight: 6,
    backgroundColor: colors.background,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
  },
  words: { ...BESIDE_PICTURE, gap: 3 },
  figures: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: 8 },
  carbs: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 11,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
