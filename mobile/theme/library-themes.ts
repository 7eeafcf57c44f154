import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { colors, fonts } from './tokens';

/** What differs from Paper's default theme. Importing that one would bring every Paper part into the bundle. */
export const paperOverrides = {
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    primary: colors.brand,
    background: colors.page,
    surface: colors.page,
    onSurface: colors.ink,
    onSurfaceVariant: colors.hint,
    outline: colors.muted,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page, text: colors.ink },
};
