import { sizes, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, layoutStyles } from '../Layout/Layout';

export interface IconMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A round icon above a centred heading and message. */
export function IconMessage({ icon, tone, title, message, isLarge }: IconMessageProps & { isLarge?: boolean }) {
  return (
    <Column gap={isLarge ? 'lg' : 'md'} style={layoutStyles.centered}>
      <IconTile icon={icon} tone={tone} size={isLarge ? sizes.stateIcon : sizes.dialogIcon} isRound />
      <Column gap="xs">
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
}
