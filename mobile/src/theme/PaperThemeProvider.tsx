import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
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
    primaryContainer: colors.accentTintStrong,
    onPrimaryContainer: colors.accent,
    secondaryContainer: colors.accentTint,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.surface },
  },
};

/** The Material icon names that the date and time pickers request. */
const PICKER_ICONS: Record<string, LucideIcon> = {
  'calendar-blank': Calendar,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'clock-outline': Clock,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  'pencil-outline': Pencil,
  calendar: Calendar,
  close: X,
  pencil: Pencil,
};

function renderPaperIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactNode {
  const Icon = PICKER_ICONS[name];
  return Icon ? <Icon color={color} size={size} /> : null;
}

const paperSettings = { icon: renderPaperIcon };

export function PaperThemeProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
