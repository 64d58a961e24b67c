import { buildManagedUnit } from '../../../dev/api/resources/administration';
import { createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

async function openAsStaff(path: string) {
  const app = createTestApp({ role: 'staff' });
  app.api.administration.units.push(buildManagedUnit());
  await app.open(path);
  return app;
}

describe('units', () => {
  test("a unit's owner can be called", async () => {
    const { services } = await openAsStaff('/staff/units');
    await pressButton(/B12 · 4/);

    await pressButton('Call Tarek Aziz');

    expect(services.links.openDialer).toHaveBeenCalledWith('+201005550102');
  });

  test('an added unit opens', async () => {
    await openAsStaff('/staff/units/new');

    await typeText('Building', 'D1');
    await typeText('Unit number', '7');
    await pressButton('Save');

    expect(await screen.findByText('Building D1, unit 7')).toBeOnTheScreen();
  });

  test("a unit shows the buyer's contact after an edit", async () => {
    await openAsStaff('/staff/units/unit-1');
    await pressButton(/Edit unit/);

    await typeText('Owner’s name (optional)', 'Dina Lotfy');
    await pressButton('Save');

    expect(await screen.findByText('Dina Lotfy')).toBeOnTheScreen();
  });

  test('a duplicate address is explained and stays in the form', async () => {
    const { api } = await openAsStaff('/staff/units/unit-1/edit');
    api.failRoute('PATCH /units/{id}', { status: 409, code: 'unit_exists', fields: { number: 'unit_exists' } });

    await typeText('Unit number', '7');
    await pressButton('Save');

    expect(await screen.findAllByText('Another unit already has this address.')).not.toHaveLength(0);
    expect(screen.getByLabelText('Unit number')).toHaveDisplayValue('7');
  });

  test("a unit's gate log is filtered by the unit", async () => {
    const { api } = await openAsStaff('/staff/units/unit-1');

    await pressButton('Gate log of this unit');

    expect(api.listRequests('GET /gate-events')[0].query.unitId).toBe('unit-1');
  });
});

describe('ending an ownership', () => {
  test('the preview lists only what would change', async () => {
    await openAsStaff('/staff/units/unit-1/owners/owner-1');

    expect(await screen.findByText('Visitor permits: 2')).toBeOnTheScreen();
    expect(screen.queryByText(/Future bookings/)).toBeNull();
  });

  test('the preview names the co-owner who takes over the tenants', async () => {
    const { api } = await openAsStaff('/staff/units/unit-1');
    api.administration.ownershipEffects.successorName = 'Dina Lotfy';

    await pressButton('End ownership, Tarek Aziz');

    expect(await screen.findByText(/^Passed to Dina Lotfy/)).toBeOnTheScreen();
  });

  test('the unit has no owner after the confirmation', async () => {
    await openAsStaff('/staff/units/unit-1');
    await pressButton('End ownership, Tarek Aziz');
    await screen.findByText('What happens now');

    await pressButton('End ownership');
    await pressButton('End ownership');

    expect(await screen.findByText('No owner in the app')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('a file is checked in a dry run before it is imported', async () => {
    const { api } = await openAsStaff('/staff/units/import');

    await pressButton('Choose a file');
    await screen.findByText('B7 · 12');
    await pressButton('Import');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
    expect(api.listRequests('POST /units/import').map(({ body }) => body.get('dryRun'))).toEqual(['true', 'false']);
  });

  test('a bad row shows its number and cause, and blocks the import', async () => {
    const { api } = await openAsStaff('/staff/units/import');
    api.administration.importReport.badRows.push({
      rowNumber: 7,
      column: 'phone',
      cause: 'invalid_phone',
      value: '0100',
    });

    await pressButton('Choose a file');

    expect(await screen.findByText('Row 7 · Phone')).toBeOnTheScreen();
    expect(screen.getByText('“0100” is not a full phone number.')).toBeOnTheScreen();
    expect(screen.queryByText('Import')).toBeNull();
  });

  test('a file over 5 MB is refused without an upload', async () => {
    const { api, services } = await openAsStaff('/staff/units/import');
    services.documents.pickSpreadsheet.mockResolvedValue({ name: 'all.xlsx', byteCount: 6e6, content: new Blob() });

    await pressButton('Choose a file');

    expect(await screen.findByText(/is over 5 MB/)).toBeOnTheScreen();
    expect(api.listRequests('POST /units/import')).toEqual([]);
  });

  test('a check that timed out is retried with the same file', async () => {
    const { api } = await openAsStaff('/staff/units/import');
    api.failRoute('POST /units/import', 'timeout');
    await pressButton('Choose a file');
    api.restoreRoute('POST /units/import');

    await pressButton('Retry');

    expect(await screen.findByText('Checked. Nothing is saved yet.')).toBeOnTheScreen();
  });
});
