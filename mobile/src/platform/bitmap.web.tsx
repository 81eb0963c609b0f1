import { useEffect, useState, type ReactNode } from 'react';
import { thumbHashToAverageRGBA, thumbHashToDataURL } from 'thumbhash';
import type { BitmapProps } from './bitmap-props';
import { whenCalm } from './calm';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
/** Most pictures arrive, and most flung rows pass, before a blur is worth decoding. */
const BLUR_AFTER_MS = 200;

function bytesOf(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** expo-image would decode every row's blur on the main thread, which drops frames in a list. */
export function Bitmap({ uri, thumbhash, label }: BitmapProps): ReactNode {
  const [blur, setBlur] = useState({ thumbhash: '', uri: '' });
  useEffect(() => {
    if (uri !== undefined) return;
    return whenCalm(
      () => setBlur({ thumbhash, uri: thumbHashToDataURL(bytesOf(thumbhash)) }),
      BLUR_AFTER_MS,
    );
  }, [uri, thumbhash]);

  const { r, g, b } = thumbHashToAverageRGBA(bytesOf(thumbhash));
  const backgroundColor = `rgb(${r * 255} ${g * 255} ${b * 255})`;
  const backgroundImage = blur.thumbhash === thumbhash ? `url(${blur.uri})` : undefined;
  return (
    <div style={{ ...COVER, backgroundColor, backgroundImage, backgroundSize: 'cover' }}>
      {uri !== undefined && (
        <img
          key={thumbhash}
          src={uri}
          alt={label}
          draggable={false}
          decoding="async"
          style={COVER}
        />
      )}
    </div>
  );
}
