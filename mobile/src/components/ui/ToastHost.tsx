import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';
import { colors, floatingShadow, radii, sizes, spacing } from '../../theme';
import type { Tone } from '../../theme';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

function createToastRenderer(tone: Tone): ToastConfig[string] {
  return ({ text1, isVisible }) =>
    isVisible && (
      <Row role="status" style={[styles.toast, tone === 'danger' && styles.error]}>
        <Icon icon={TONE_ICONS[tone]} color="textInverse" />
        <Text variant="bodyStrong" color="textInverse">
          {text1}
        </Text>
      </Row>
    );
}

const TOAST_CONFIG: ToastConfig = {
  success: createToastRenderer('success'),
  error: createToastRenderer('danger'),
  info: createToastRenderer('accent'),
};

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={useSafeAreaInsets().top + sizes.header + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...floatingShadow,
  },
  error: { backgroundColor: colors.danger },
});
