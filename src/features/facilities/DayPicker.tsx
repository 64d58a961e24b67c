import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Facility } from '@/api/services/facilities';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { useCompoundNow } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { brand, radius, sizes, spacing } from '@/theme';
import { DATE_FORMAT, formatWeekday } from '@/utils/compoundTime';
import { joinDetails } from '@/utils/text';

import { isClosedOn } from './facilityDisplay';

const DAY_COUNT = 14;
/** The half day at the edge shows that the row scrolls. */
const VISIBLE_DAY_COUNT = 6.5;
const LARGE_TEXT_VISIBLE_DAY_COUNT = 3.5;

interface DayPickerProps {
  facility: Facility;
  /** A date in DATE_FORMAT. */
  value: string;
  onChange(date: string): void;
}

export function DayPicker({ facility, value, onChange }: DayPickerProps) {
  const now = useCompoundNow();
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg - spacing.sm;
  const visibleDayCount = useHasLargeText() ? LARGE_TEXT_VISIBLE_DAY_COUNT : VISIBLE_DAY_COUNT;
  const minWidth = Math.max(sizes.touchTarget, rowWidth / visibleDayCount - spacing.xs);
  // Slots after midnight belong to the day on which the facility opened.
  const isOpenSinceYesterday = facility.closeTime <= facility.openTime && now.format('HH:mm') < facility.closeTime;
  const firstDay = isOpenSinceYesterday ? now.subtract(1, 'day') : now;
  const days = Array.from({ length: DAY_COUNT }, (_, index) => firstDay.add(index, 'day'));

  return (
    <Card isFlush>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t('facilities.day')} gap="xs" style={styles.days}>
          {days.map((day) => {
            const date = day.format(DATE_FORMAT);
            const isSelected = date === value;
            const isClosed = isClosedOn(facility, date);
            const color = isSelected ? brand.white : undefined;
            return (
              <TouchableRipple
                key={date}
                borderless
                role="radio"
                aria-checked={isSelected}
                aria-label={joinDetails(formatWeekday(date), isClosed && t('facilities.availability.closed'))}
                onPress={() => onChange(date)}
                style={[styles.day, { minWidth }, isSelected && styles.selected]}
              >
                <Column gap="xxs" style={layoutStyles.centered}>
                  <AppText variant="caption" tone="neutral" color={color}>
                    {day.format('ddd')}
                  </AppText>
                  <AppText
                    variant="section"
                    tone={isClosed ? 'neutral' : undefined}
                    color={color}
                    style={isClosed && styles.closed}
                  >
                    {day.format('D')}
                  </AppText>
                </Column>
              </TouchableRipple>
            );
          })}
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { padding: spacing.sm },
  day: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm, borderRadius: radius.tile },
  selected: { backgroundColor: brand.blue },
  closed: { textDecorationLine: 'line-through' },
});
