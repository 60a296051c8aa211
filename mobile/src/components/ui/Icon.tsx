import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones } from '../../theme';
import type { ColorName, Tone } from '../../theme';
import { Stack } from './Stack';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: Tone;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  tone,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={tone ? tones[tone].foreground : colors[color]} strokeWidth={1.8} />
    </View>
  );
}

/** An icon in a tinted circle of diameter `size`. */
export function IconCircle({
  icon,
  size = 40,
  tone = 'accent',
}: Omit<IconProps, 'color'>): ReactNode {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tones[tone].background,
  };
  return (
    <Stack align="center" justify="center" style={circle}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </Stack>
  );
}
