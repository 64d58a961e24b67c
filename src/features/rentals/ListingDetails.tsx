import { type PropsWithChildren, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Listing } from '@/api/services/listings';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Column, Row } from '@/components/Layout/Layout';
import { OwnerContact } from '@/components/OwnerContact/OwnerContact';
import { PhotoImage } from '@/components/Photo/PhotoImage';
import { PhotoViewer } from '@/components/Photo/PhotoViewer';
import { t } from '@/i18n';
import { brand, radius, sizes, spacing, useAppTheme } from '@/theme';

import { CoverPhoto } from './CoverPhoto';
import { ListingSummary } from './ListingSummary';

function PhotoGallery({ photoKeys }: { photoKeys: string[] }) {
  const { color } = useAppTheme().palette.tones.primary;
  const [shownIndex, setShownIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photos = photoKeys.map((key) => ({ key }));

  if (photos.length === 0) return <CoverPhoto photoKeys={photoKeys} />;
  return (
    <>
      <TouchableRipple role="button" aria-label={t('rentals.openPhotos')} onPress={() => setIsViewerOpen(true)}>
        <CoverPhoto photoKeys={photoKeys} index={shownIndex} variant="full" />
      </TouchableRipple>
      {photos.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row role="radiogroup" aria-label={t('rentals.form.photos')} gap="xs" style={styles.thumbnails}>
            {photos.map((photo, index) => (
              <TouchableRipple
                key={photo.key}
                borderless
                role="radio"
                aria-checked={index === shownIndex}
                aria-label={t('photos.position', { number: index + 1, total: photos.length })}
                onPress={() => setShownIndex(index)}
                style={[styles.thumbnailFrame, { borderColor: index === shownIndex ? color : brand.transparent }]}
              >
                <PhotoImage photo={photo} style={styles.thumbnail} />
              </TouchableRipple>
            ))}
          </Row>
        </ScrollView>
      )}
      {isViewerOpen && <PhotoViewer photos={photos} initialIndex={shownIndex} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

function RejectionCard({ listing }: { listing: Listing }) {
  const { tint } = useAppTheme().palette.tones.danger;

  if (listing.status !== 'rejected') return null;
  return (
    <Card style={{ backgroundColor: tint }}>
      <Column gap="xs">
        <AppText variant="row" tone="danger">
          {t('rentals.rejectedTitle')}
        </AppText>
        <AppText isUserText>{listing.rejectionReason}</AppText>
      </Column>
    </Card>
  );
}

/** What every role sees of a listing. `children` follow the photos and the rent. */
export function ListingDetails({ listing, children }: PropsWithChildren<{ listing: Listing }>) {
  return (
    <>
      <RejectionCard listing={listing} />
      <Card isFlush>
        <PhotoGallery key={listing.version} photoKeys={listing.photoKeys} />
        <Column style={styles.summary}>
          <ListingSummary listing={listing} />
        </Column>
      </Card>
      {children}
      <Card>
        <AppText variant="section" role="heading">
          {t('rentals.about')}
        </AppText>
        <AppText isUserText selectable>
          {listing.description}
        </AppText>
      </Card>
      <OwnerContact name={listing.ownerName} phone={listing.ownerPhone} unitLabels={[]} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  thumbnailFrame: { padding: spacing.xxs, borderWidth: spacing.xxs, borderRadius: radius.card },
  thumbnail: { width: sizes.dialogIcon, height: sizes.control },
  summary: { padding: spacing.lg, paddingTop: spacing.md },
});
