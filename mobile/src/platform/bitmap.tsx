import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BitmapProps } from './bitmap-props';

/** Covers its parent with a stored picture. */
export function Bitmap({ uri, thumbhash, label }: BitmapProps): ReactNode {
  return (
    <Image
      source={uri}
      placeholder={{ thumbhash }}
      placeholderContentFit="cover"
      recyclingKey={thumbhash}
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
