import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column } from '../Layout/Layout';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={sizes.stateIcon} isRound />
      <Column gap="xs">
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button isCompact style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  action: { minWidth: sizes.stateIcon },
});
