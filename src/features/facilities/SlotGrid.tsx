import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Slot } from '@/api/services/facilities';
import { AppText } from '@/components/AppText/AppText';
import { Column, Row } from '@/components/Layout/Layout';
import { radius, shadows, spacing, type Tone, useAppTheme } from '@/theme';

import { formatSlotTimes } from './facilityDisplay';

/** Below this width, at the phone's text size, two time ranges do not fit side by side. */
const TWO_COLUMN_WIDTH = 300;
/** The share of the capacity from which a slot reads as nearly full. */
const NEARLY_FULL_SHARE = 0.75;

interface SlotTileProps {
  slot: Slot;
  caption: string;
  /** Given when the tile is a choice among its SlotGrid. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function SlotTile({ slot, caption, isSelected, isDisabled, onPress }: SlotTileProps) {
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const bookedShare = slot.bookedGuests / (slot.bookedGuests + slot.freeCapacity);
  const isOpen = slot.availability === 'open';
  const isNearlyFull = isOpen && bookedShare >= NEARLY_FULL_SHARE;
  const openTone: Tone = isNearlyFull ? 'warning' : 'primary';
  const { color: accent, tint } = palette.tones.primary;
  const surface = isSelected
    ? { backgroundColor: tint, borderColor: accent, boxShadow: `inset 0 0 0 1px ${accent}` }
    : { backgroundColor: isOpen ? palette.card : palette.field, borderColor: palette.divider };
  const barColor = isOpen ? palette.tones[openTone].color : palette.fieldBorder;

  return (
    <View style={[styles.cell, { width: width / fontScale >= TWO_COLUMN_WIDTH ? '50%' : '100%' }]}>
      <TouchableRipple
        borderless
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        aria-label={`${formatSlotTimes(slot)}, ${caption}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.tile, surface]}
      >
        <Column gap="xxs">
          <AppText variant="row" tone={isOpen ? undefined : 'neutral'}>
            {formatSlotTimes(slot)}
          </AppText>
          <AppText variant="caption" tone={isNearlyFull ? 'warning' : 'neutral'}>
            {caption}
          </AppText>
          <View style={[styles.track, { backgroundColor: palette.divider }]}>
            <View style={[styles.bar, { width: `${bookedShare * 100}%`, backgroundColor: barColor }]} />
          </View>
        </Column>
      </TouchableRipple>
    </View>
  );
}

export function SlotGrid({
  label,
  role,
  children,
}: PropsWithChildren<{ label: string; role: 'radiogroup' | 'group' }>) {
  return (
    <Row role={role} aria-label={label} style={styles.grid}>
      {children}
    </Row>
  );
}

const HALF_GAP = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch', gap: 0, margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radius.card, borderWidth: 1, boxShadow: shadows.card },
  track: { flexDirection: 'row', height: spacing.xs, marginTop: spacing.sm, borderRadius: radius.pill },
  bar: { borderRadius: radius.pill },
});
