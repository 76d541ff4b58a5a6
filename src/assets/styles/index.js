import {useTheme} from '@rneui/themed/dist/config/ThemeProvider';
import {StyleSheet} from 'react-native';
import {gap, size} from './tokens';

export * from './tokens';

export const useColors = () => useTheme().theme.colors;

/** Makes a hook that gives a style sheet for the palette in force, built once a palette. */
export function themedStyles(describe) {
  const sheets = new WeakMap();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(describe(colors)));
    }
    return sheets.get(colors);
  };
}

export const layout = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1, minWidth: 0},
  centre: {alignItems: 'center', justifyContent: 'center'},
  column: {width: '100%', maxWidth: size.column, alignSelf: 'center'},
  stack: {gap: gap.small},
  row: {flexDirection: 'row', alignItems: 'center', gap: gap.small},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gap.small,
  },
});
