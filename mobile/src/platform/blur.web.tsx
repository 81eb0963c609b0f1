import type { CSSProperties, ReactNode } from 'react';
import { thumbHashToAverageRGBA } from 'thumbhash';

const FILL: CSSProperties = { position: 'absolute', inset: 0 };

export function Blur({ thumbhash }: { thumbhash: string }): ReactNode {
  return null;
}
