import { addMonths, getMonthStart, listMonthWeeks } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MONTH_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [9, 10, 11],
];

/** All dates are `YYYY-MM-DD`. */
interface GridProps {
  monthStart: string;
  today: string;
  onSelect(date: string): void;
}

interface CellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isCurrent: boolean;
  onPress(): void;
}

function CalendarCell({ text, label, isSelected, isCurrent, onPress }: CellProps): ReactNode {
  const restingColor = isCurrent ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isCurrent && styles.current, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected || isCurrent ? 'subheading' : 'input'}
        color={isSelected ? 'textInverse' : restingColor}
        align="center"
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function DayGrid({
  monthStart,
  selectedDate,
  today,
  onSelect,
}: GridProps & { selectedDate: string | null }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {[...t('common.calendar.weekdayInitials')].map((initial, index) => (
          <Text
            key={index}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, index) =>
            date ? (
              <CalendarCell
                key={index}
                text={formatter.formatInstant(date, 'D')}
                label={formatter.formatInstant(date, t('common.calendar.dayPattern'))}
                isSelected={date === selectedDate}
                isCurrent={date === today}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      <DoubleTapGuard />
    </View>
  );
}

/** The months of the year that holds `monthStart`. `onSelect` receives a month's first day. */
export function MonthGrid({ monthStart, today, onSelect }: GridProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const yearStart = formatter.formatInstant(monthStart, 'YYYY-01-01');
  const rows = MONTH_ROWS.map(row => row.map(offset => addMonths(yearStart, offset)));
  return (
    <View>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.monthRow]}>
          {row.map((date, index) => (
            <CalendarCell
              key={index}
              text={formatter.formatInstant(date, 'MMM')}
              label={formatter.formatInstant(date, t('common.calendar.month.pattern'))}
              isSelected={date === monthStart}
              isCurrent={date === getMonthStart(today)}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Makes both grids equally tall, so that the sheet does not move when they switch.
  monthRow: { paddingVertical: 15, paddingHorizontal: spacing.sm, gap: spacing.sm },
  weekdays: { paddingVertical: spacing.xs },
  weekday: { flex: 1 },
  cell: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, borderRadius: radii.pill },
  current: { backgroundColor: colors.accentTintStrong },
  selected: { backgroundColor: colors.accent },
});
