import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, SWIFT_PATH } from '../../theme';

const RANGE_RING_RADII = [46, 86, 126];

/** The brand illustration (swifts inside range rings, over a sierra) behind `children`. */
export function SkyHero({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <View style={[styles.hero, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMaxYMax slice">
          <G fill="none" stroke={colors.textInverse} strokeOpacity={0.2} strokeDasharray="3 5">
            {RANGE_RING_RADII.map(radius => (
              <Circle key={radius} cx={298} cy={84} r={radius} />
            ))}
          </G>
          <G fill={colors.textInverse}>
            <Path d={SWIFT_PATH} transform="translate(272 58) scale(0.8) rotate(40 32 32)" />
            <Path
              d={SWIFT_PATH}
              opacity={0.55}
              transform="translate(326 46) scale(0.28) rotate(55 32 32)"
            />
          </G>
          <G fill={colors.navy}>
            <Path opacity={0.35} d="M0 150l44-22 34 14 52-34 48 34 40-16 54 26 44-24 44 18v54H0z" />
            <Path opacity={0.55} d="M0 176c50-24 96-22 150-8s130-22 210-4v36H0z" />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hero: { backgroundColor: colors.accent, overflow: 'hidden' } });
