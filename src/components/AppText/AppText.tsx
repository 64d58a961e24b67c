import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { isRtl } from '@/i18n';
import { type TextVariant, type Tone, useAppTheme } from '@/theme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  /** 'neutral' is the muted text colour. */
  tone?: Tone;
  /** A brand colour, for text on a brand surface. */
  color?: string;
  isCentered?: boolean;
  /** For a paragraph that a user wrote, which can be in either script. */
  isUserText?: boolean;
}

export function AppText({ variant = 'body', tone, color, isCentered, isUserText, style, ...props }: AppTextProps) {
  const { palette, textStyles } = useAppTheme();
  const appDirection = isRtl() ? 'rtl' : 'ltr';

  return (
    <Text
      {...props}
      style={[
        textStyles[variant],
        {
          color: color ?? (tone ? palette.tones[tone].color : palette.text),
          textAlign: isCentered ? 'center' : 'auto',
          writingDirection: isUserText ? 'auto' : appDirection,
        },
        style,
      ]}
    />
  );
}
