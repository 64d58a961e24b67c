import { fireEvent } from '@testing-library/react-native';

import { parseWallTime } from '@/utils/compoundTime';

import { buildBooking, buildFacility } from '../../../dev/api/resources/facilities';
import {
  advanceTime,
  chooseOption,
  createTestApp,
  pressButton,
  screen,
  typeText,
} from '../../../dev/testing/renderApp';

function createFacilityApp(role: 'owner' | 'staff' = 'owner') {
  const app = createTestApp({ role });
  const facility = buildFacility();
  app.api.facilities.facilities.push(facility);
  return { app, facility };
}

async function chooseTuesdaySlot({ app, facility } = createFacilityApp()) {
  await app.open(`/facilities/${facility.id}`);
  await chooseOption('Tue 12 Jan');
  await chooseOption(/^15:00/);
  await pressButton('Increase Guests');
  return app;
}

describe('an owner', () => {
  test('books a slot and finds it in My bookings', async () => {
    await chooseTuesdaySlot();

    await pressButton('Book Tue 15:00 for 2');
    await pressButton('My bookings');

    expect(await screen.findByText('Tue 12 Jan 15:00 – 17:00')).toBeOnTheScreen();
  });

  test.each([
    ['١٨', 18],
    ['99', 20],
    ['', 1],
  ])('who types "%s" guests for a capacity of 20 books for %i', async (text, expectedCount) => {
    const app = await chooseTuesdaySlot();

    await typeText('Guests', text);
    await pressButton(`Book Tue 15:00 for ${expectedCount}`);

    expect(app.api.facilities.bookings).toMatchObject([{ guests: expectedCount }]);
  });

  test("is offered 14 days from the compound's today", async () => {
    const { app, facility } = createFacilityApp();
    jest.setSystemTime(new Date('2027-01-10T22:30:00Z'));

    await app.open(`/facilities/${facility.id}`);

    const days = await screen.findAllByRole('radio', { name: /Jan$/ });
    expect(days).toHaveLength(14);
    expect(days[0]).toHaveAccessibleName('Mon 11 Jan');
  });

  test('is told when the slot has too few places', async () => {
    const app = await chooseTuesdaySlot();
    app.api.failRoute('POST /bookings', { status: 409, code: 'slot_full' });

    await pressButton('Book Tue 15:00 for 2');

    expect(await screen.findByText('This time does not have enough places left.')).toBeOnTheScreen();
  });

  test('sees the weekly limit before booking', async () => {
    const context = createFacilityApp();
    context.app.api.facilities.week.weeklyBookingCount = 2;

    await chooseTuesdaySlot(context);

    expect(screen.getByText('2 of 2 bookings used this week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book Tue 15:00 for 2' })).toBeDisabled();
  });

  test('keeps the choice when an offline booking fails', async () => {
    const app = await chooseTuesdaySlot();
    await app.setOnline(false);
    await pressButton('Book Tue 15:00 for 2');
    expect(await screen.findByText('You are offline. Connect and try again.')).toBeOnTheScreen();

    await app.setOnline(true);
    await pressButton('Retry');

    expect(app.api.facilities.bookings).toMatchObject([{ date: '2027-01-12', slotStart: '15:00', guests: 2 }]);
  });

  test('cancels a booking after confirming', async () => {
    const app = createTestApp();
    app.api.facilities.bookings.push(buildBooking());
    await app.open('/bookings');

    await pressButton('Cancel booking');
    await pressButton('Cancel booking');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('is offered no cancellation within two hours', async () => {
    const app = createTestApp();
    app.api.facilities.bookings.push(buildBooking({ cancellableUntil: '2027-01-10T17:00:00+02:00' }));

    await app.open('/bookings');

    expect(await screen.findByText('Too late to cancel')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  test('reads facilities and bookings after an offline restart', async () => {
    const { app } = createFacilityApp();
    app.api.facilities.bookings.push(buildBooking());
    await app.open('/facilities');
    await app.setOnline(false);

    await app.restart('/facilities');

    expect(await screen.findByText('Aqua park')).toBeOnTheScreen();
    expect(screen.getByText('Next: Aqua park, Tue 12 Jan, 15:00')).toBeOnTheScreen();
  });

  test('sees a new facility on reconnecting', async () => {
    const { app } = createFacilityApp();
    await app.open('/facilities');
    await app.setOnline(false);
    await app.restart('/facilities');
    app.api.facilities.facilities.push(buildFacility({ name: 'Padel court' }));

    await app.setOnline(true);

    expect(await screen.findByText('Padel court')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  async function openBookedFacility(subpath = '') {
    const { app, facility } = createFacilityApp('staff');
    app.api.facilities.bookings.push(buildBooking());
    await app.open(`/staff/facilities/${facility.id}${subpath}`);
    return app;
  }

  test('create a facility with a capacity in Arabic digits', async () => {
    const app = createTestApp({ role: 'staff' });
    await app.open('/staff/facilities');

    await pressButton('Add facility');
    await typeText('Name', 'Gym');
    await typeText('People per slot', '١٥');
    await pressButton('Save');

    expect(app.api.facilities.facilities).toMatchObject([{ name: 'Gym', capacityPerSlot: 15 }]);
  });

  test('confirm the bookings that a closure cancels', async () => {
    const app = await openBookedFacility();
    await pressButton('Close for dates');
    await pressButton('Close these days');
    expect(await screen.findByText('Cancel 1 booking?')).toBeOnTheScreen();

    await pressButton('Cancel bookings and save');

    expect(app.api.listRequests('POST /facilities/{id}/closures')[0].body.confirmedCancellationCount).toBe(1);
  });

  async function pickDate(label: RegExp, date: string) {
    await pressButton(label);
    fireEvent(screen.getByTestId('date-time-picker'), 'pick', parseWallTime(date));
    await advanceTime(50);
  }

  test.each([
    ['2027-01-13', 'Fri 15 Jan'],
    ['2027-01-18', 'Mon 18 Jan'],
  ])('who start a closure until 15 January on %s have it end on %s', async (startDate, expectedLastDay) => {
    await openBookedFacility();
    await pressButton('Close for dates');
    await pickDate(/^Last closed day/, '2027-01-15');

    await pickDate(/^First closed day/, startDate);

    expect(screen.getByRole('button', { name: `Last closed day, ${expectedLastDay}` })).toBeOnTheScreen();
  });

  test('reach only the dialog with a screen reader, not the sheet under it', async () => {
    await openBookedFacility();
    await pressButton('Close for dates');

    await pressButton('Close these days');

    expect(await screen.findByRole('heading')).toHaveTextContent('Cancel 1 booking?');
  });

  test('save nothing when they decline to cancel bookings', async () => {
    const app = await openBookedFacility('/edit');
    await chooseOption('1 h');
    await pressButton('Save');

    await pressButton('Back');

    expect(app.api.listRequests('PATCH /facilities/{id}')).toEqual([]);
    expect(screen.getByRole('radio', { name: '1 h' })).toBeChecked();
  });

  test('deactivate a facility after confirming', async () => {
    await openBookedFacility();

    await pressButton('Deactivate');
    await pressButton('Deactivate');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  });

  test('see who booked a slot', async () => {
    await openBookedFacility();

    await pressButton(/^15:00/);

    expect(await screen.findByText('Mona Adel')).toBeOnTheScreen();
  });
});
