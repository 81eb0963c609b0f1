import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Import each from 'lucide-react-native/icons/<name>': the package's index holds all 1,800. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Memoised, because a list recycles its rows and their icons seldom change. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 22,
  color = 'text',
  filled,
}: Props): ReactNode {
  const ink = useColors()[color];
  return <Drawing size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.8} />;
});
