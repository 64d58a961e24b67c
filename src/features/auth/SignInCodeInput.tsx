import { type Control, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { FieldFrame, useFieldBoxStyle } from '@/components/Form/FieldFrame';
import { Row } from '@/components/Layout/Layout';
import { isRtl, t } from '@/i18n';
import { brand, COMPACT_FONT_SCALE_LIMIT, radius } from '@/theme';
import { extractDigits } from '@/utils/text';

export const CODE_LENGTH = 6;

function DigitBox({ digit, isFocused, hasError }: { digit?: string; isFocused: boolean; hasError: boolean }) {
  return (
    <View style={[useFieldBoxStyle({ isFocused, hasError }), styles.box]}>
      <AppText variant="code" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {digit}
      </AppText>
    </View>
  );
}

interface SignInCodeInputProps {
  control: Control<{ code: string }>;
  /** Called before the first change to a code that the server refused. */
  onRestart(): void;
  onComplete(): void;
}

/** One input drawn as six boxes, so that paste and autofill work. */
export function SignInCodeInput({ control, onRestart, onComplete }: SignInCodeInputProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const isRefused = error !== undefined && value.length === CODE_LENGTH;
  // A refused code stays in the boxes but leaves the input, so that the next keystroke or paste replaces it.
  const inputValue = isRefused ? '' : value;

  function changeCode(text: string) {
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    if (isRefused) onRestart();
    else if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <FieldFrame error={error?.message}>
      <View>
        <Row aria-hidden gap="sm" style={isRtl() && styles.leftToRight}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isFocused={index === value.length}
              hasError={error !== undefined}
            />
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={t('account.signIn.codeLabel')}
          value={inputValue}
          onChangeText={changeCode}
          onKeyPress={({ nativeEvent }) => isRefused && nativeEvent.key === 'Backspace' && changeCode('')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leftToRight: { flexDirection: 'row-reverse' },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0, borderRadius: radius.tile },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: brand.transparent },
});
