import type { Listing } from '@/api/services/listings';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Sheet } from '@/components/Sheet/Sheet';
import { t } from '@/i18n';

import { ListingSummary } from './ListingSummary';

interface EditConflictSheetProps {
  /** The version that a co-owner saved. */
  listing: Listing;
  onReplace(): void;
  onClose(): void;
}

export function EditConflictSheet({ listing, onReplace, onClose }: EditConflictSheetProps) {
  return (
    <Sheet title={t('rentals.conflict.title')} onClose={onClose}>
      <AppText tone="neutral">{t('rentals.conflict.message')}</AppText>
      <Card>
        <ListingSummary listing={listing} />
        <AppText isUserText selectable>
          {listing.description}
        </AppText>
      </Card>
      <Button label={t('rentals.conflict.replace')} onPress={onReplace} />
      <Button variant="secondary" label={t('common.discard.cancel')} onPress={onClose} />
    </Sheet>
  );
}
