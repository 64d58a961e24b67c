import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Button, type ButtonProps } from '../Button/Button';
import { IconMessage, type IconMessageProps } from '../IconMessage/IconMessage';
import { Column } from '../Layout/Layout';

export interface EmptyStateProps extends IconMessageProps {
  action?: ButtonProps;
}

export function EmptyState({ action, ...messageProps }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.state}>
      <IconMessage {...messageProps} isLarge />
      {action && <Button isCompact style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.xl },
  action: { minWidth: sizes.stateIcon },
});
