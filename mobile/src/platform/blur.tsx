import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with the blur that a ThumbHash describes. */
export function Blur({ thumbhash }: { thumbhash: string }): ReactNode {
  return (
    <Image
      placeholder={{ thumbhash }}
      placeholderContentFit="cover"
      recyclingKey={thumbhash}
      style={StyleSheet.absoluteFill}
    />
  );
}
