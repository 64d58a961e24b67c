import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { PhotoImage } from '@/components/Photo/PhotoImage';
import { t } from '@/i18n';
import { brand, radius, sizes, spacing, useAppTheme } from '@/theme';

const ASPECT_RATIO = 16 / 10;

interface CoverPhotoProps {
  photoKeys: string[];
  index?: number;
  variant?: 'thumbnail' | 'full';
}

/** One of a listing's photos across the top of a card, with the number of photos. */
export function CoverPhoto({ photoKeys, index = 0, variant = 'thumbnail' }: CoverPhotoProps) {
  const { tint } = useAppTheme().palette.tones.violet;

  if (photoKeys.length === 0) {
    return (
      <View style={[layoutStyles.centered, styles.placeholder, { backgroundColor: tint }]}>
        <Icon name="home" tone="violet" size={sizes.largeIcon} />
        <AppText variant="caption" tone="violet">
          {t('rentals.noPhotos')}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <PhotoImage photo={{ key: photoKeys[index] }} variant={variant} style={styles.photo} />
      <Row aria-hidden gap="xs" style={styles.count}>
        <Icon name="images" size={sizes.smallIcon} color={brand.white} />
        <AppText variant="captionStrong" color={brand.white}>
          {photoKeys.length}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: sizes.stateIcon, gap: spacing.xs },
  photo: { aspectRatio: ASPECT_RATIO, borderRadius: 0 },
  count: {
    position: 'absolute',
    bottom: spacing.md,
    end: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: brand.navy,
  },
});
