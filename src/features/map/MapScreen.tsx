import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { CardRow, ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SearchField } from '@/components/SearchField/SearchField';
import { Sheet } from '@/components/Sheet/Sheet';
import { useServices } from '@/hooks/useRuntime';
import { getLanguage, t } from '@/i18n';
import { mapData } from '@/services/map/mapData';
import { MAX_TILE_ZOOM } from '@/services/map/projection';
import type { CompoundMapHandle, MapMarker, Place } from '@/services/map/types';
import { radius, shadows, spacing, useAppTheme } from '@/theme';

import { PlaceRow } from './PlaceRow';
import { searchPlaces } from './placeSearch';

const { attribution, compound, gate, places } = mapData;
const COMPOUND_CAMERA = { latitude: compound.latitude, longitude: compound.longitude, zoom: 16 };
const NEARBY_PLACES = places.filter(({ category }) => category !== 'building');
const MAX_RESULT_COUNT = 20;

function buildMarker({ id, latitude, longitude, names }: Place, variant: MapMarker['variant']): MapMarker {
  return { id, latitude, longitude, variant, label: names[getLanguage()] };
}

function SearchResults({ text, onSelect }: { text: string; onSelect(place: Place): void }) {
  const results = searchPlaces(places, text).slice(0, MAX_RESULT_COUNT);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" style={styles.results}>
      <RowGroup>
        {results.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => onSelect(place)} />
        ))}
        {results.length === 0 && (
          <ListRow icon="search" tone="neutral" title={t('common.noMatchTitle')} subtitle={t('map.noMatchMessage')} />
        )}
      </RowGroup>
    </ScrollView>
  );
}

export function MapScreen() {
  const { CompoundMap } = useServices();
  const { palette } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const map = useRef<CompoundMapHandle>(null);
  const [search, setSearch] = useState('');
  // Remounting the search field clears it.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [selectedPlace, setSelectedPlace] = useState<Place>();
  const [isListOpen, setIsListOpen] = useState(false);
  const markers = [buildMarker(gate, 'gate')];
  if (selectedPlace && selectedPlace.id !== gate.id) markers.push(buildMarker(selectedPlace, 'selection'));
  const surface = { backgroundColor: palette.card, borderColor: palette.divider };

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    setSearch('');
    setSearchFieldKey(searchFieldKey + 1);
    setIsListOpen(false);
    setSelectedPlace(place);
    map.current?.moveCamera({ latitude: place.latitude, longitude: place.longitude, zoom: MAX_TILE_ZOOM });
  }

  const placeCard = selectedPlace ? (
    <Card isFlush>
      <PlaceRow
        place={selectedPlace}
        trailing={
          <RoundButton
            icon="close"
            variant="neutral"
            label={t('common.close')}
            onPress={() => setSelectedPlace(undefined)}
          />
        }
      />
    </Card>
  ) : (
    <CardRow
      icon="compass"
      title={t('map.nearby')}
      subtitle={compound.names[getLanguage()]}
      onPress={() => setIsListOpen(true)}
    />
  );
  const controls = (
    <>
      <Row style={styles.controlRow}>
        <View style={[styles.attribution, surface]}>
          <AppText variant="caption" tone="neutral">
            {attribution[getLanguage()]}
          </AppText>
        </View>
        <Column gap="xs" style={[styles.controls, surface]}>
          <RoundButton icon="add" variant="plain" label={t('map.zoomIn')} onPress={() => map.current?.changeZoom(1)} />
          <RoundButton
            icon="remove"
            variant="plain"
            label={t('map.zoomOut')}
            onPress={() => map.current?.changeZoom(-1)}
          />
          <RoundButton
            icon="home"
            label={t('map.showCompound')}
            onPress={() => map.current?.moveCamera(COMPOUND_CAMERA)}
          />
        </Column>
      </Row>
      {placeCard}
    </>
  );

  return (
    <ListScreen title={t('map.title')}>
      <CompoundMap handleRef={map} initialCamera={COMPOUND_CAMERA} markers={markers} />
      <Column gap="sm" style={[styles.overlay, { paddingBottom: bottom + spacing.lg }]}>
        <View style={styles.search}>
          <SearchField key={searchFieldKey} placeholder={t('map.search')} onSearch={setSearch} />
        </View>
        {search ? <SearchResults text={search} onSelect={selectPlace} /> : controls}
      </Column>
      {isListOpen && (
        <Sheet title={t('map.nearby')} onClose={() => setIsListOpen(false)}>
          <RowGroup>
            {NEARBY_PLACES.map((place) => (
              <PlaceRow key={place.id} place={place} onPress={() => selectPlace(place)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, padding: spacing.lg, pointerEvents: 'box-none' },
  search: { borderRadius: radius.pill, boxShadow: shadows.raised },
  results: { flexGrow: 0, borderRadius: radius.card },
  controlRow: { flex: 1, alignItems: 'flex-end', justifyContent: 'space-between', pointerEvents: 'box-none' },
  attribution: { ...layoutStyles.shrinkable, paddingHorizontal: spacing.sm, borderRadius: radius.tile },
  controls: { padding: spacing.xxs, borderRadius: radius.pill, borderWidth: 1, boxShadow: shadows.raised },
});
