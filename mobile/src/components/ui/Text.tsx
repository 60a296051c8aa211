import { useContext } from 'react';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { colors, maxFontScales, tones, typography } from '../../theme';
import type { ColorName, TextVariant, Tone } from '../../theme';
import { MaxFontScaleContext } from './FontScaleLimit';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), maxFontScales[variant]);
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        typography[variant],
        { color: textColor, textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
