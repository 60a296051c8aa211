import { canClassFlyCategory, getDroneRequirements } from '@vencejo/core';
import type { DroneRequirement, DroneRequirementCode, DroneTraits } from '@vencejo/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GuidanceNotice } from '../../../components/common';
import { Badge, Banner, ListCard, SplitRow, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { MassWarning } from './MassWarning';

/** These are listed, with the reason, even when they do not apply. */
const ALWAYS_LISTED_CODES: DroneRequirementCode[] = [
  'insurance',
  'operatorRegistration',
  'trainingA1A3',
];

const LEVEL_APPEARANCES = {
  required: { tone: 'warning', icon: CircleAlert },
  requiredForA2: { tone: 'warning', icon: CircleAlert },
  recommended: { tone: 'accent', icon: Info },
  notRequired: { tone: 'neutral', icon: Minus },
} as const;

function getLevel({ code, reasons }: DroneRequirement): keyof typeof LEVEL_APPEARANCES {
  if (reasons.length > 0) return code === 'certificateA2' ? 'requiredForA2' : 'required';
  return code === 'insurance' ? 'recommended' : 'notRequired';
}

function RequirementRow({ requirement }: { requirement: DroneRequirement }): ReactNode {
  const { t } = useTranslation();
  const { code, reasons } = requirement;
  const level = getLevel(requirement);
  const explanation =
    reasons.length > 0
      ? reasons.map(reason => t(`fleet.requirements.reasons.${reason}`)).join(' ')
      : t(`fleet.requirements.exemptions.${code}`);
  return (
    <Stack accessible gap="xs" testID={`requirement-${code}`} style={styles.row}>
      <SplitRow
        trailing={
          <Badge {...LEVEL_APPEARANCES[level]} label={t(`fleet.requirements.levels.${level}`)} />
        }
      >
        <Text variant="bodyStrong">{t(`fleet.requirements.codes.${code}`)}</Text>
      </SplitRow>
      <Text color="textSecondary">{explanation}</Text>
    </Stack>
  );
}

export function RequirementList({ traits }: { traits: DroneTraits }): ReactNode {
  const { t } = useTranslation();
  const requirements = getDroneRequirements(traits);
  const exemptions = ALWAYS_LISTED_CODES.filter(
    code => !requirements.some(requirement => requirement.code === code),
  ).map(code => ({ code, reasons: [] }));
  return (
    <Stack gap="md">
      <MassWarning traits={traits} />
      {!canClassFlyCategory(traits, 'open-A3') && (
        <Banner tone="warning" message={t('fleet.wizard.specificOnly')} />
      )}
      <ListCard>
        {[...requirements, ...exemptions].map(requirement => (
          <RequirementRow key={requirement.code} requirement={requirement} />
        ))}
      </ListCard>
      <GuidanceNotice />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
