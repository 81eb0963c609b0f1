import type { Picture } from '@keto/core/catalog/outline';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoSize } from '../../data/photos/store';
import { Bitmap } from '../../platform/bitmap';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { usePhoto } from './use-photo';

interface Props {
  picture: Picture;
  size?: PhotoSize;
  /** For screen readers. Without it the picture is decoration beside a title. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A recipe's picture or, until it is stored, its initial over a blur of it. */
export function Photo({ picture, size = 'thumbnail', label, style }: Props): ReactNode {
  const styles = useStyles();
  const uri = usePhoto(picture, size);
  return (
    <View aria-hidden={label === undefined} style={[styles.frame, style]}>
      <Bitmap uri={uri} thumbhash={picture.thumbhash} label={label ?? ''} />
      {uri === undefined && (
        <View testID="photo-placeholder" style={styles.shade}>
          <Text variant="title" color="onPicture">
            {picture.titleSort.charAt(0).toUpperCase()}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.line },
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.22)',
  },
}));
