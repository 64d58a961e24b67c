import { Image } from 'expo-image';

import type { MaintenanceRequest } from '@/api/services/maintenance';

import { SAMPLE_INSTANT } from '../../../dev/api/records';
import { buildMaintenanceRequest } from '../../../dev/api/resources/maintenance';
import { chooseOption, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

const QUOTED = { status: 'quoted', cost: '350.00' } as const;

async function openWithRequest(path: string, overrides: Partial<MaintenanceRequest> = {}) {
  const app = createTestApp(path.startsWith('/staff') ? { role: 'staff', units: [] } : {});
  const request = buildMaintenanceRequest({ id: 'r1', ...overrides });
  app.api.maintenance.requests.push(request);
  await app.open(path);
  return { ...app, request };
}

const listImageUris = () => screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);

describe('an owner', () => {
  test('without requests is invited to make one', async () => {
    await createTestApp().open('/maintenance');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New request' })).toBeOnTheScreen();
  });

  test('filters the list by status', async () => {
    await openWithRequest('/maintenance');

    await chooseOption('Completed');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  test('loads one thumbnail for a row', async () => {
    await openWithRequest('/maintenance', { photoKeys: ['a', 'b'] });
    await screen.findByText('The kitchen sink leaks.');

    expect(listImageUris()).toEqual(['http://127.0.0.1/media/a?variant=thumbnail']);
  });

  test('pages through full photos in the viewer', async () => {
    await openWithRequest('/maintenance/r1', { photoKeys: ['a', 'b'] });

    await pressButton('Photo 1 of 2');
    await pressButton('Next photo');

    expect(listImageUris()).toContain('http://127.0.0.1/media/b?variant=full');
  });

  test('opens a quote from Services and accepts the cost shown', async () => {
    const { api } = await openWithRequest('/services', QUOTED);

    await pressButton(/Quote ready: EGP 350.00/);
    await pressButton('Accept');

    expect(api.listRequests('POST /maintenance-requests/{id}/accept')[0]!.body).toEqual({ cost: '350.00' });
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('sees the new cost when the quote has changed', async () => {
    const { api, request } = await openWithRequest('/maintenance/r1', QUOTED);
    await screen.findByRole('button', { name: 'Accept' });
    request.cost = '900.00';
    api.failRoute('POST /maintenance-requests/{id}/accept', { status: 409, code: 'quote_changed' });

    await pressButton('Accept');

    expect(screen.getByText(/The cost has changed/)).toBeOnTheScreen();
    expect(await screen.findByText('EGP 900.00')).toBeOnTheScreen();
  });

  test.each([
    ['Reject', 'rejected'],
    ['Cancel request', 'cancelled'],
  ])('confirms %s before it is sent', async (label, expectedStatus) => {
    const { request } = await openWithRequest('/maintenance/r1', QUOTED);

    await pressButton(label);
    expect(request.status).toBe('quoted');
    await pressButton(label);

    expect(request.status).toBe(expectedStatus);
  });

  test('sees a free job listed as free', async () => {
    await openWithRequest('/maintenance', { status: 'completed', cost: '0.00' });

    expect(await screen.findByText('Free of charge')).toBeOnTheScreen();
  });

  test('sees the latest note above the timeline, and earlier ones below it', async () => {
    const note = { authorId: null, authorName: null, at: SAMPLE_INSTANT };
    const staffNotes = ['Parts ordered', 'Parts arrived'].map((text) => ({ ...note, id: text, text }));

    await openWithRequest('/maintenance/r1', { staffNotes });

    const texts = (await screen.findAllByText(/^(Parts|Progress)/)).map(({ props }) => props.children);
    expect(texts).toEqual(['Parts arrived', 'Progress', 'Parts ordered']);
  });

  test('cannot cancel approved work', async () => {
    await openWithRequest('/maintenance/r1', { ...QUOTED, status: 'approved' });

    expect(await screen.findByText('EGP 350.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });
});

describe('staff', () => {
  test('assign a request from the queue', async () => {
    await openWithRequest('/staff/maintenance');

    await pressButton('Assign');
    await typeText('Technician’s name', 'Hany');
    await pressButton('Assign');

    expect(await screen.findByRole('button', { name: 'Set cost' })).toBeOnTheScreen();
  });

  test('change the technician of running work', async () => {
    const { request } = await openWithRequest('/staff/maintenance/r1', { status: 'in_progress', assigneeName: 'Hany' });

    await pressButton('Change technician');
    await typeText('Technician’s name', 'Sayed');
    await pressButton('Change technician');

    expect(request).toMatchObject({ status: 'in_progress', assigneeName: 'Sayed' });
  });

  test.each(['submitted', 'completed'] as const)('cannot change the technician of a %s request', async (status) => {
    await openWithRequest('/staff/maintenance/r1', { status });
    await screen.findByText('Progress');

    expect(screen.queryByRole('button', { name: 'Change technician' })).toBeNull();
  });

  test('cannot quote zero', async () => {
    await openWithRequest('/staff/maintenance/r1', { status: 'assigned' });

    await pressButton('Set cost');
    await typeText('Cost in EGP', '0');
    await pressButton('Send quote');

    expect(screen.getByText(/Enter an amount above zero/)).toBeOnTheScreen();
  });

  test('correct a quote', async () => {
    const { request } = await openWithRequest('/staff/maintenance/r1', QUOTED);

    await pressButton('Change quote');
    await typeText('Cost in EGP', '400.00');
    await pressButton('Send quote');

    expect(request.cost).toBe('400.00');
  });

  test.each([
    ['assigned', 'Start free', 'in_progress'],
    ['approved', 'Start work', 'in_progress'],
    ['in_progress', 'Mark completed', 'completed'],
  ] as const)('move a request that is %s with %s', async (status, label, expectedStatus) => {
    const { request } = await openWithRequest('/staff/maintenance/r1', { status });

    await pressButton(label);
    await pressButton(label);

    expect(request.status).toBe(expectedStatus);
  });

  test('add a note', async () => {
    await openWithRequest('/staff/maintenance/r1');

    await pressButton('Add a note');
    await typeText('Note', 'Parts are ordered.');
    await pressButton('Save');

    expect(await screen.findByText('Parts are ordered.')).toBeOnTheScreen();
  });

  test('cancel with a reason that the request then shows', async () => {
    await openWithRequest('/staff/maintenance/r1');

    await pressButton('Cancel request');
    await typeText('Reason', 'Duplicate request.');
    await pressButton('Cancel request');

    expect(await screen.findByText('Duplicate request.')).toBeOnTheScreen();
  });

  async function closeSheetWithReason() {
    const app = await openWithRequest('/staff/maintenance/r1');
    await pressButton('Cancel request');
    await typeText('Reason', 'Duplicate request.');
    await pressButton('Close');
    return app;
  }

  test('find an unsent reason on reopening its sheet', async () => {
    await closeSheetWithReason();

    await pressButton('Cancel request');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Duplicate request.');
  });

  test('do not find an unsent reason on another request', async () => {
    const app = await closeSheetWithReason();
    app.api.maintenance.requests.push(buildMaintenanceRequest({ id: 'r2' }));
    await app.restart('/staff/maintenance/r2');

    await pressButton('Cancel request');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
  });

  test('call the owner', async () => {
    const { services } = await openWithRequest('/staff/maintenance/r1');

    await pressButton('Call Mona Adel');

    expect(services.links.openDialer).toHaveBeenCalledWith('+201005550101');
  });
});
