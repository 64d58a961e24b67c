import fc from 'fast-check';

import { mapData } from '@/services/map/mapData';

import { advanceTime, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

import { searchPlaces } from './placeSearch';

const findFirstName = (text: string) => searchPlaces(mapData.places, text)[0]?.names.en;
const listMarkerLabels = () => screen.getByTestId('compound-map').props.markers.map(({ label }) => label);

async function searchFor(text: string) {
  const app = createTestApp();
  app.phone.isOnline = false;
  await app.open('/map');
  await typeText('Search nearby places', text);
  await advanceTime(400);
}

test.each([
  ['  AQUA ', 'Aqua park'],
  ['الاكوا', 'Aqua park'],
  ['صَيدليه', 'Palm Pharmacy'],
  ['b١٢', 'Building B12'],
  ['b1', 'Building B1'],
  ['fuel', 'Ring Road Station'],
])('searching for "%s" finds %s first', (text, expectedName) => {
  expect(findFirstName(text)).toBe(expectedName);
});

test('every place is found by its name in either language', () => {
  fc.assert(
    fc.property(fc.constantFrom(...mapData.places), fc.constantFrom('en', 'ar'), (place, language) =>
      searchPlaces(mapData.places, place.names[language]).includes(place),
    ),
  );
});

test('offline, a chosen place is marked beside the gate', async () => {
  await searchFor('pharmacy');

  await pressButton(/Palm Pharmacy/);

  expect(listMarkerLabels()).toEqual(['Main gate', 'Palm Pharmacy']);
});

test('a search without a match says what to try', async () => {
  await searchFor('airport');

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

test('Nearby places lists the places without a search', async () => {
  await createTestApp().open('/map');

  await pressButton(/Nearby places/);
  await pressButton(/Aqua park/);

  expect(listMarkerLabels()).toEqual(['Main gate', 'Aqua park']);
});

test("the attribution is in the app's language", async () => {
  const app = createTestApp();
  app.phone.language = 'ar';

  await app.open('/map');

  expect(await screen.findByText(mapData.attribution.ar)).toBeOnTheScreen();
});
