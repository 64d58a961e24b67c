import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { sizes, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, layoutStyles, Row } from '../Layout/Layout';
import { PhotoImage } from '../Photo/PhotoImage';

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** For staff: whose record it is. */
  author?: string;
  details: string;
  /** The start of what the user wrote. */
  text: string;
  photoKey?: string | null;
  chip: ReactNode;
  /** Opposite the chip, such as a cost. */
  remark?: string;
  /** Below the pressable part. */
  action?: ReactNode;
  onPress(): void;
}

/** The list row of a record that a user wrote, with its first photo as a thumbnail. */
export function SummaryCard(props: SummaryCardProps) {
  const { icon, tone, title, author, details, text, photoKey, chip, remark, action, onPress } = props;
  const headerLineLimit = useHasLargeText() ? undefined : 2;

  return (
    <Card isFlush>
      <TouchableRipple role="button" onPress={() => onPress()}>
        <Column gap="sm" style={styles.content}>
          <Row>
            <IconTile icon={icon} tone={tone} />
            <Column gap="xxs" isFlexible>
              <AppText variant="row" numberOfLines={headerLineLimit}>
                {title}
              </AppText>
              {author ? (
                <AppText variant="captionStrong" numberOfLines={headerLineLimit}>
                  {author}
                </AppText>
              ) : null}
              <AppText variant="caption" tone="neutral" numberOfLines={headerLineLimit}>
                {details}
              </AppText>
            </Column>
            {photoKey ? <PhotoImage photo={{ key: photoKey }} style={styles.thumbnail} /> : null}
          </Row>
          {text ? (
            <AppText isUserText numberOfLines={2}>
              {text}
            </AppText>
          ) : null}
          <Row gap="sm" style={[layoutStyles.wrapping, styles.statusRow]}>
            {chip}
            {remark ? <AppText variant="label">{remark}</AppText> : null}
          </Row>
        </Column>
      </TouchableRipple>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget },
  statusRow: { justifyContent: 'space-between' },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
