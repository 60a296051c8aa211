import { LIMIT_IDS, MAX_FILE_BYTES, MONTHLY_LIMIT_IDS, PLAN_IDS, PLAN_LIMITS } from '@vencejo/core';
import type { LimitId, PlanId } from '@vencejo/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  FontScaleLimit,
  Icon,
  Section,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { formatLimitAmount } from '../formatLimitAmount';
import type { PlanPrices } from '../hooks/useCheckout';
import { styles } from './PlanComparison.styles';

interface PlanComparisonProps {
  prices: PlanPrices;
  currentPlan: PlanId;
  selectablePlans: readonly PlanId[];
  highlightedPlan: PlanId;
  onSelect(plan: PlanId): void;
}

/** Large text shrinks to the column's width, where wrapping would split a word or a price. */
const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, testID: 'fitted-text' };

function PlanHeading({
  plan,
  prices,
  currentPlan,
  selectablePlans,
  highlightedPlan,
  onSelect,
}: PlanComparisonProps & { plan: PlanId }): ReactNode {
  const { t } = useTranslation();
  const isHighlighted = plan === highlightedPlan;
  const isSelectable = selectablePlans.includes(plan);
  return (
    <Touchable
      role="radio"
      aria-checked={isHighlighted}
      disabled={!isSelectable}
      onPress={() => onSelect(plan)}
      style={[styles.planColumn, styles.heading, isHighlighted && styles.selected]}
    >
      <View style={styles.headingMark}>
        {plan === currentPlan && (
          <Badge
            label={t('plans.comparison.current')}
            tone={isHighlighted ? 'accent' : 'neutral'}
          />
        )}
        {isSelectable && (
          <Icon
            icon={isHighlighted ? CircleCheck : Circle}
            color={isHighlighted ? 'accent' : 'controlOutline'}
            size={22}
          />
        )}
      </View>
      <Text {...SINGLE_LINE} variant="bodyStrong" color={isHighlighted ? 'accent' : 'text'}>
        {t(`common.plan.${plan}`)}
      </Text>
      <Text {...SINGLE_LINE} variant="caption" color="textSecondary">
        {prices[plan]}
      </Text>
    </Touchable>
  );
}

function LimitCell({
  plan,
  limit,
  isHighlighted,
}: {
  plan: PlanId;
  limit: LimitId;
  isHighlighted: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const max = PLAN_LIMITS[plan][limit];
  const color = isHighlighted ? 'accent' : 'text';
  const valueText = max
    ? formatLimitAmount(formatter, limit, max)
    : t(max === null ? 'plans.comparison.unlimited' : 'plans.comparison.notIncluded');
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`common.plan.${plan}`)}: ${valueText}`}
      style={[
        styles.planColumn,
        isHighlighted && styles.selected,
        limit === LIMIT_IDS.at(-1) && styles.lastCell,
      ]}
    >
      {max ? (
        <Text {...SINGLE_LINE} variant="bodyStrong" color={color}>
          {valueText}
        </Text>
      ) : (
        <Icon
          icon={max === null ? InfinityIcon : Minus}
          color={max === null ? color : 'controlOutline'}
        />
      )}
    </View>
  );
}

export function PlanComparison(props: PlanComparisonProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('plans.comparison.title')}>
      <FontScaleLimit>
        <Card style={styles.table}>
          <View role="radiogroup" aria-label={t('plans.title')} style={styles.row}>
            <View style={styles.labelColumn} />
            {PLAN_IDS.map(plan => (
              <PlanHeading key={plan} plan={plan} {...props} />
            ))}
          </View>
          {LIMIT_IDS.map(limit => (
            <View key={limit} style={[styles.row, styles.dividedRow]}>
              <View style={styles.labelColumn}>
                <Text variant="captionStrong">{t(`plans.limits.${limit}`)}</Text>
                {MONTHLY_LIMIT_IDS.includes(limit) && (
                  <Text variant="caption" color="textSecondary">
                    {t('plans.comparison.perMonth')}
                  </Text>
                )}
              </View>
              {PLAN_IDS.map(plan => (
                <LimitCell
                  key={plan}
                  plan={plan}
                  limit={limit}
                  isHighlighted={plan === props.highlightedPlan}
                />
              ))}
            </View>
          ))}
        </Card>
      </FontScaleLimit>
      <Text variant="caption" color="textSecondary">
        {t('plans.comparison.included', { size: formatter.formatBytes(MAX_FILE_BYTES) })}
      </Text>
    </Section>
  );
}
