/** Imitates the phone's text size setting, which react-native-web ignores and has no option for. */
import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

/** What `forwardRef` returns, and so what Text and TextInput are in react-native-web. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

/** A phone's layout defaults, which decide what happens to text that does not fit. A browser's differ. */
const PHONE_TEXT_DEFAULTS: TextStyle = { minWidth: 0, maxWidth: '100%', flexShrink: 0 };

function getScaledStyle({ style, allowFontScaling, maxFontSizeMultiplier }: TextProps, fontScale: number): TextStyle {
  if (allowFontScaling === false) return {};
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** Call before the first render. */
export function installFakeFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [PHONE_TEXT_DEFAULTS, props.style, getScaledStyle(props, fontScale)] }, ref);
  }

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
