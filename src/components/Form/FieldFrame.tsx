import { type PropsWithChildren, useEffect } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { radius, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Column } from '../Layout/Layout';

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A field's label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(label ? `${label}: ${error}` : error);
  }, [label, error]);

  return (
    <Column gap="xs">
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <AppText variant="caption" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'neutral'}>
          {error ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function useFieldBoxStyle({ isFocused = false, hasError = false }) {
  const { palette } = useAppTheme();
  const restingBorder = isFocused ? palette.tones.primary.color : palette.fieldBorder;
  const borderColor = hasError ? palette.tones.danger.color : restingBorder;
  return [
    styles.box,
    { borderColor, backgroundColor: isFocused ? palette.card : palette.field },
    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
