import { ListRow, type ListRowProps } from '@/components/ListRow/ListRow';
import { getLanguage, t } from '@/i18n';
import { mapData } from '@/services/map/mapData';
import { PLACE_CATEGORIES } from '@/services/map/placeCategories';
import { measureDistance } from '@/services/map/projection';
import type { Place } from '@/services/map/types';
import { joinDetails } from '@/utils/text';

function formatGateDistance(place: Place): string {
  const meters = Math.round(measureDistance(mapData.gate, place) / 10) * 10;
  return meters < 1000
    ? t('map.metersFromGate', { distance: meters })
    : t('map.kilometersFromGate', { distance: (meters / 1000).toFixed(1) });
}

export function PlaceRow({ place, ...rowProps }: { place: Place } & Pick<ListRowProps, 'trailing' | 'onPress'>) {
  const isGate = place.id === mapData.gate.id;

  return (
    <ListRow
      {...rowProps}
      {...PLACE_CATEGORIES[place.category]}
      title={place.names[getLanguage()]}
      subtitle={joinDetails(t(`map.categories.${place.category}`), !isGate && formatGateDistance(place))}
    />
  );
}
