import type { PropsWithChildren, ReactNode } from 'react';
import { configureFonts, MD3LightTheme, PaperProvider } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export function PaperThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
