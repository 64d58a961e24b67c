import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, Row } from '../Layout/Layout';

/** Below this width, at the phone's text size, a chip beside the text would leave too little room for it. */
const INLINE_CHIP_WIDTH = 350;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A status chip. It replaces the chevron, and moves below the text in a narrow row. */
  chip?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a RowGroup or a Sheet. Large text is not truncated. */
export function ListRow({ title, subtitle, icon, tone, leading, chip, trailing, onPress }: ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isNarrow = width / fontScale < INLINE_CHIP_WIDTH;
  const chevron = onPress && <Icon name="chevron-forward" />;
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
        {isNarrow && chip ? <Row style={styles.stackedChip}>{chip}</Row> : null}
      </Column>
      {!isNarrow && chip}
      {chip === undefined && (trailing ?? chevron)}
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
  stackedChip: { marginTop: spacing.xs },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
