import { addMonths, getMonthStart } from '@vencejo/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { DayGrid, MonthGrid } from './calendarGrids';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PAGES = {
  month: { monthCount: 1, toggleIcon: ChevronDown, otherPage: 'year' },
  year: { monthCount: 12, toggleIcon: ChevronUp, otherPage: 'month' },
} as const;

interface CalendarSheetProps {
  title: string;
  selectedDate: string | null;
  onSelect(date: string): void;
  onClose(): void;
}

/** Shows the days of a month. Its heading switches to the months of a year, for distant dates. */
export function CalendarSheet({
  title,
  selectedDate,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate || today));
  const [page, setPage] = useState<keyof typeof PAGES>('month');
  const { monthCount, toggleIcon, otherPage } = PAGES[page];

  function showMonth(nextMonthStart: string): void {
    setMonthStart(nextMonthStart);
    setPage('month');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="xs" style={styles.calendar}>
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t(`common.calendar.${page}.previous`)}
            onPress={() => setMonthStart(addMonths(monthStart, -monthCount))}
          />
          <Touchable
            aria-expanded={page === 'year'}
            onPress={() => setPage(otherPage)}
            style={styles.heading}
          >
            <Row gap="xs">
              <Text variant="subheading" align="center" aria-live="polite">
                {formatter.formatInstant(monthStart, t(`common.calendar.${page}.pattern`))}
              </Text>
              <Icon icon={toggleIcon} size={18} color="text" />
            </Row>
          </Touchable>
          <IconButton
            icon={ChevronRight}
            label={t(`common.calendar.${page}.next`)}
            onPress={() => setMonthStart(addMonths(monthStart, monthCount))}
          />
        </Row>
        {page === 'month' ? (
          <DayGrid
            monthStart={monthStart}
            selectedDate={selectedDate}
            today={today}
            onSelect={onSelect}
          />
        ) : (
          <MonthGrid monthStart={monthStart} today={today} onSelect={showMonth} />
        )}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven 48-point columns need more than the sheet's gutters leave on a 360-point screen.
  calendar: { marginHorizontal: -spacing.sm },
  heading: { flexShrink: 1 },
});
