import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, spacing, type Tone } from '@/theme';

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

/** A row of a RowGroup or a Sheet. With large text, nothing is truncated and `trailing` moves below the text. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps) {
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
  const chevron = onPress && trailing === undefined && <Icon name="chevron-forward" />;
  const content = (
    <Row style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="xxs" isFlexible>
        <AppText variant="row" numberOfLines={hasLargeText ? undefined : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="neutral" numberOfLines={hasLargeText ? undefined : 3}>
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && trailing ? <Row>{trailing}</Row> : null}
      </Column>
      {!hasLargeText && trailing}
      {chevron}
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
