import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../theme';
import type { Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: tones[tone].foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
