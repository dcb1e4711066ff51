import {configureFonts, DefaultTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './tokens';
import {fonts} from './typography';

// Importing this theme as MD3LightTheme would bundle all of Paper: its Babel plugin lacks that name.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0}}),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: colors.text,
    secondary: colors.primary,
    secondaryContainer: colors.secondary,
    onSecondaryContainer: colors.text,
    tertiary: colors.info,
    tertiaryContainer: colors.infoTint,
    onTertiaryContainer: colors.text,
    error: colors.accent,
    errorContainer: colors.accentTint,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    inverseSurface: colors.primary,
    inverseOnSurface: colors.textInverse,
    inversePrimary: colors.accentTint,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
