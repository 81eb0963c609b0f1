import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Colors } from './tokens';

// A context, because on the web each useColorScheme adds a listener on every render.
const ColorsContext = createContext(LIGHT);

export function ColorsProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Makes a hook that gives these styles in the current theme. Each theme's are made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const made = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = made.get(colors) ?? StyleSheet.create(describe(colors));
    made.set(colors, styles);
    return styles;
  };
}
