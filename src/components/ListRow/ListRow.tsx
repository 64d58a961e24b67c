import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, Row } from '../Layout/Layout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a RowGroup or a Sheet. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <Row style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="xxs" isFlexible>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="neutral" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </Row>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

/** A row that is a card of its own, as in every list of records. */
export function CardRow(props: ListRowProps) {
  return (
    <Card isFlush>
      <ListRow {...props} />
    </Card>
  );
}

/** One card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
