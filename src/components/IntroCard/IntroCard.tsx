import { sizes, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, layoutStyles } from '../Layout/Layout';

interface IntroCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The first card of a screen that explains a step before the user takes it. */
export function IntroCard({ icon, tone, title, message }: IntroCardProps) {
  return (
    <Card contentStyle={layoutStyles.centered}>
      <IconTile icon={icon} tone={tone} size={sizes.dialogIcon} isRound />
      <Column gap="xs">
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </Column>
    </Card>
  );
}
