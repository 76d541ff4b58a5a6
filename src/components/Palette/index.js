import {ThemeContext} from '@rneui/themed/dist/config/ThemeProvider';
import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {gap} from '../../assets/styles';
import {dark, light} from '../../assets/styles/palettes';

const spacing = {
  xs: 0,
  sm: gap.tight,
  md: gap.small,
  lg: gap.medium,
  xl: gap.large,
};

/** Sets the colours of everything inside, @rneui's controls and our own alike. */
export default function Palette({colors, children}) {
  // The context and not ThemeProvider, which shows a new theme one render late.
  const value = useMemo(
    () => ({theme: {colors, spacing, mode: colors.dark ? 'dark' : 'light'}}),
    [colors],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function SystemPalette({children}) {
  return (
    <Palette colors={useColorScheme() === 'dark' ? dark : light}>
      {children}
    </Palette>
  );
}
