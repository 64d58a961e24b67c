import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, sizes, useAppTheme } from '@/theme';
import { extractDigits } from '@/utils/text';

import { BareInput } from './BareInput';
import { useFieldBoxStyle } from './FieldFrame';

interface CountInputProps {
  label: string;
  count: number;
  min: number;
  max: number;
  hasError: boolean;
  onChange(count: number): void;
}

/** Can be blank while it has the focus, so that its last digit can be replaced. Blank counts as `min`. */
export function CountInput({ label, count, min, max, hasError, onChange }: CountInputProps) {
  const { fontFamily, fontSize } = useAppTheme().textStyles.section;
  const width = sizes.control * useWindowDimensions().fontScale;
  const [isFocused, setIsFocused] = useState(false);
  const [isBlank, setIsBlank] = useState(false);

  function changeText(text: string) {
    const digits = extractDigits(text);
    setIsBlank(digits === '');
    onChange(Math.min(max, Math.max(min, Number(digits))));
  }

  return (
    <View style={[useFieldBoxStyle({ isFocused, hasError }), styles.box, { width }]}>
      <BareInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={isBlank && count === min ? '' : String(count)}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setIsBlank(false);
        }}
        style={{ fontFamily, fontSize, textAlign: 'center' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget, paddingHorizontal: 0, borderRadius: radius.tile },
});
