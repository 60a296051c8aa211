import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { IconButton, Row, Text } from '../ui';

export interface HeaderProps {
  title: string;
  /** Icon buttons for the trailing edge. */
  actions?: ReactNode;
  /** Replaces the default of leaving the screen. */
  onBack?(): void;
}

export function Header({ title, actions, onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Text
        variant="subheading"
        role="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

/** The header of a tab's root screen. */
export function TabHeader({
  title,
  actions,
}: {
  title: ReactNode;
  actions?: ReactNode;
}): ReactNode {
  return (
    <Row justify="space-between" style={[styles.bar, styles.tabBar]}>
      {typeof title === 'string' ? (
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
      ) : (
        title
      )}
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabBar: { paddingLeft: spacing.lg },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, gap: 0 },
});
