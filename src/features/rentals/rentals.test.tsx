import { fireEvent } from '@testing-library/react-native';

import type { Listing } from '@/api/services/listings';

import { buildListing } from '../../../dev/api/resources/rentals';
import {
  advanceTime,
  chooseOption,
  createTestApp,
  pressButton,
  screen,
  typeText,
} from '../../../dev/testing/renderApp';

const NEIGHBOUR_LISTING = { status: 'live', unitId: 'other', ownerId: 'other', ownerPhone: '+201005550113' } as const;

/** `{id}` in `path` stands for the listing's ID. */
async function openWithListing(path: string, overrides: Partial<Listing> = {}) {
  const app = createTestApp({ role: path.startsWith('/staff') ? 'staff' : 'owner' });
  const listing = buildListing(overrides);
  app.api.rentals.listings.push(listing);
  await app.open(path.replace('{id}', listing.id));
  return app;
}

/** Changes the listing on the server, and announces that over the socket. */
async function saveConcurrentEdit({ api, sockets }: ReturnType<typeof createTestApp>, changes: Partial<Listing>) {
  Object.assign(api.rentals.listings[0], changes, { version: 2 });
  sockets[0].accept();
  sockets[0].announce(['listings']);
  await advanceTime(1000);
}

async function fillNewListing() {
  const app = createTestApp();
  await app.open('/rentals/new');
  await typeText('Price (EGP)', '12000.00');
  await typeText('Description', 'Garden view.');
  return app;
}

describe('Browse', () => {
  test("Contact owner opens the dialer with the owner's number", async () => {
    const app = await openWithListing('/rentals', NEIGHBOUR_LISTING);

    await pressButton(/EGP 15,000/);
    await pressButton('Contact owner');

    expect(app.services.links.openDialer).toHaveBeenCalledWith('+201005550113');
  });

  test('sends the bedroom and price filters together', async () => {
    const app = await openWithListing('/rentals', NEIGHBOUR_LISTING);

    await chooseOption('4+ bedrooms');
    await pressButton('Price');
    await chooseOption('Daily');
    await typeText('Highest price (EGP)', '٢٬٥٠٠');
    await pressButton('Show listings');

    expect(app.api.listRequests('GET /listings').at(-1)?.query).toEqual({
      minBedrooms: 4,
      period: 'day',
      maxPrice: '2500',
    });
  });

  test('refuses a reversed price range', async () => {
    await openWithListing('/rentals');

    await pressButton('Price');
    await typeText('Lowest price (EGP)', '9000');
    await typeText('Highest price (EGP)', '100');
    await pressButton('Show listings');

    expect(await screen.findByText('This cannot be below the lowest price.')).toBeOnTheScreen();
  });

  test('opens the viewer at the chosen photo', async () => {
    await openWithListing('/rentals/{id}', { ...NEIGHBOUR_LISTING, photoKeys: ['first', 'second'] });

    await chooseOption('Photo 2 of 2');
    await pressButton('View photos full screen');

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('and a listing in it are readable after an offline restart', async () => {
    const app = await openWithListing('/rentals', NEIGHBOUR_LISTING);
    await app.setOnline(false);
    await app.restart('/rentals');

    await pressButton(/EGP 15,000/);

    expect(await screen.findByText('+20 100 555 0113')).toBeOnTheScreen();
  });
});

describe('My listings', () => {
  test('a new listing with a photo waits for review', async () => {
    const app = await fillNewListing();
    await pressButton('Add a photo');
    await pressButton('Choose from library');

    await pressButton('Send for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(app.api.rentals.listings[0].photoKeys).toEqual([app.api.photos.uploads[0].key]);
  });

  test("the form offers the unit's live listing", async () => {
    await openWithListing('/rentals/new', { status: 'live' });

    await pressButton('Open the live listing');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('an offline send fails at once and keeps the form', async () => {
    const app = await fillNewListing();
    await app.setOnline(false);

    await pressButton('Send for review');

    expect(screen.getByText('You are offline. Connect and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Garden view.');
  });

  test('a rejected listing shows its reason', async () => {
    await openWithListing('/rentals', { status: 'rejected', rejectionReason: 'Add photos.' });

    fireEvent.press(await screen.findByRole('tab', { name: 'My listings' }));

    expect(await screen.findByText('Add photos.')).toBeOnTheScreen();
  });

  test('an edited listing returns to review', async () => {
    await openWithListing('/rentals/{id}', { status: 'live' });

    await pressButton('Edit');
    await typeText('Description', 'Newly painted.');
    await pressButton('Send for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  test('a live listing can be paused', async () => {
    await openWithListing('/rentals/{id}', { status: 'live' });

    await pressButton('Pause');

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  test('resuming a second listing of the unit is explained', async () => {
    const app = await openWithListing('/rentals/{id}', { status: 'paused' });
    app.api.failRoute('POST /listings/{id}/resume', { status: 409, code: 'unit_already_listed' });

    await pressButton('Resume');

    expect(await screen.findByText(/already has a live listing/)).toBeOnTheScreen();
  });

  test('a listing is deleted after confirming', async () => {
    const app = await openWithListing('/rentals/{id}');

    await pressButton('Delete listing');
    await pressButton('Delete listing');

    expect(app.api.rentals.listings).toEqual([]);
  });
});

describe("An edit that meets a co-owner's", () => {
  async function sendConflictingEdit() {
    const app = await openWithListing('/rentals/{id}/edit', { photoKeys: ['kept', 'removed'] });
    await typeText('Description', 'Newly painted.');
    await saveConcurrentEdit(app, { description: 'With a new kitchen.', photoKeys: ['kept'] });
    app.api.failRoute('PATCH /listings/{id}', { status: 409, code: 'listing_edit_conflict' });
    await pressButton('Send for review');
    return app;
  }

  test('shows the other version and keeps what was typed', async () => {
    await sendConflictingEdit();
    expect(await screen.findByText('With a new kitchen.')).toBeOnTheScreen();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Newly painted.');
  });

  test('replaces the other version only on request, without its deleted photos', async () => {
    const { api } = await sendConflictingEdit();
    api.restoreRoute('PATCH /listings/{id}');

    await pressButton('Replace it with mine');

    expect(api.listRequests('PATCH /listings/{id}').map(({ body }) => body)).toMatchObject([
      { version: 1 },
      { version: 2, description: 'Newly painted.', photoKeys: ['kept'] },
    ]);
  });
});

describe('Rentals review', () => {
  test('offers no approval of a version that arrived meanwhile until staff have checked it', async () => {
    const app = await openWithListing('/staff/rentals/{id}');
    await screen.findByText('Approve');

    await saveConcurrentEdit(app, { price: '1.00' });
    expect(screen.queryByText('Approve')).toBeNull();
    await pressButton('I have checked it');

    expect(screen.getByText('Approve')).toBeOnTheScreen();
  });

  test('approves the version on screen and returns to the queue', async () => {
    const app = await openWithListing('/staff/rentals', { version: 3 });

    await pressButton(/EGP 15,000/);
    await pressButton('Approve');

    expect(app.api.listRequests('POST /listings/{id}/approve')).toMatchObject([{ body: { version: 3 } }]);
    expect(await screen.findByText('No listings to review')).toBeOnTheScreen();
  });

  test("allows approval once the unit's live listing is taken down", async () => {
    const app = await openWithListing('/staff/rentals');
    app.api.rentals.listings.push(buildListing({ status: 'live' }));
    await pressButton(/EGP 15,000/);
    expect(await screen.findByRole('button', { name: 'Approve', disabled: true })).toBeOnTheScreen();

    await pressButton('Open the live listing');
    await pressButton('Take down');
    await typeText('Reason', 'Replaced.');
    await pressButton('Take down');

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeEnabled();
  });

  test('takes a live listing down with a reason', async () => {
    const app = await openWithListing('/staff/rentals/{id}', { status: 'live' });

    await pressButton('Take down');
    await typeText('Reason', 'Already rented.');
    await pressButton('Take down');

    expect(app.api.rentals.listings).toMatchObject([{ status: 'rejected', rejectionReason: 'Already rented.' }]);
  });
});
