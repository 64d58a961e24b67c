import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { isRtl } from '@/i18n';
import { sizes, spacing, useAppTheme } from '@/theme';

/** The themed text of an input, without its box. */
export function BareInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { dark, palette, textStyles } = useAppTheme();
  const { fontFamily, fontSize } = textStyles.input;

  return (
    <TextInput
      placeholderTextColor={palette.mutedText}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      // Unlike Text, an input does not mirror its alignment.
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { fontFamily, fontSize, color: palette.text, textAlign: isRtl() ? 'right' : 'left' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: sizes.stateIcon, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
