import {
  advanceTime,
  chooseOption,
  createTestApp,
  pressButton,
  screen,
  typeText,
} from '../../../dev/testing/renderApp';

const DESCRIPTION = 'The kitchen sink leaks.';
const CREATE_ROUTE = 'POST /maintenance-requests';

async function addLibraryPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
}

async function fillForm(photoCount = 0) {
  const app = createTestApp();
  await app.open('/maintenance/new');
  await chooseOption('Plumbing');
  await typeText('Description', DESCRIPTION);
  for (let index = 0; index < photoCount; index++) await addLibraryPhoto();
  return app;
}

/** The first of two uploads fails. */
async function submitWithFailedUpload() {
  const app = await fillForm(2);
  app.services.photos.getUploadPart.mockRejectedValueOnce(new Error('The read failed.'));
  await pressButton('Submit');
  return app;
}

const listUploadedNames = (app: ReturnType<typeof createTestApp>) =>
  app.services.photos.getUploadPart.mock.calls.map(([fileName]) => fileName);

test('submitting uploads the photos, creates the request and opens it', async () => {
  const { api } = await fillForm(2);

  await chooseOption('Electricity');
  await pressButton('Submit');

  expect(await screen.findByText('Management has your request')).toBeOnTheScreen();
  expect(api.listRequests(CREATE_ROUTE)[0]!.body).toEqual({
    unitId: 'unit-1',
    category: 'electricity',
    description: DESCRIPTION,
    preferredDate: '2027-01-11',
    photoKeys: api.photos.uploads.map(({ key }) => key).reverse(),
  });
});

test('a request without a category is not sent', async () => {
  const { api, open } = createTestApp();
  await open('/maintenance/new');
  await typeText('Description', DESCRIPTION);

  await pressButton('Submit');

  expect(screen.getByRole('alert', { name: /^Choose a category/ })).toBeOnTheScreen();
  expect(api.listRequests(CREATE_ROUTE)).toEqual([]);
});

test('a short description blocks Submit before any upload', async () => {
  const { api } = await fillForm(1);

  await typeText('Description', 'Leaks');
  await pressButton('Submit');

  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(api.photos.uploads).toEqual([]);
});

test('a failed upload marks its photo and creates nothing', async () => {
  const { api } = await submitWithFailedUpload();

  expect(screen.getAllByLabelText('Not sent')).toHaveLength(1);
  expect(api.listRequests(CREATE_ROUTE)).toEqual([]);
});

test('Retry resends only the photo that failed', async () => {
  const app = await submitWithFailedUpload();

  await pressButton('Retry');

  expect(listUploadedNames(app)).toEqual(['library-1.jpg', 'library-2.jpg', 'library-1.jpg']);
  expect(app.api.maintenance.requests[0]!.photoKeys).toHaveLength(2);
});

test('a draft keeps its text, photos and uploaded keys across a restart', async () => {
  const app = await submitWithFailedUpload();

  await app.restart('/maintenance/new');
  await pressButton('Submit');

  expect(listUploadedNames(app)).toHaveLength(3);
  expect(app.api.maintenance.requests).toMatchObject([{ description: DESCRIPTION, photoKeys: { length: 2 } }]);
});

test('a send after a timeout and a restart has the same idempotency key', async () => {
  const app = await fillForm();
  app.api.failRoute(CREATE_ROUTE, 'timeout');
  await pressButton('Submit');

  await app.restart('/maintenance/new');
  await pressButton('Submit');

  const [first, second] = app.api.listRequests(CREATE_ROUTE);
  expect(second!.idempotencyKey).toBe(first!.idempotencyKey);
});

test('a draft whose key has gone uploads its photo again', async () => {
  const app = await fillForm(1);
  app.api.failRoute(CREATE_ROUTE, { status: 422, code: 'photo_not_found' });
  await pressButton('Submit');

  app.api.restoreRoute(CREATE_ROUTE);
  await pressButton('Submit');

  expect(listUploadedNames(app)).toEqual(['library-1.jpg', 'library-1.jpg']);
});

test('a refused photo says why and keeps the text', async () => {
  const { api } = await fillForm(1);
  api.failRoute('POST /media', { status: 422, code: 'invalid_image' });

  await pressButton('Submit');

  expect(screen.getByText(/This photo is damaged/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

test('a sent request leaves no draft and no photo file', async () => {
  const app = await fillForm(1);
  await pressButton('Submit');

  await app.restart('/maintenance/new');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  expect(app.services.photos.fileNames.size).toBe(0);
});

test('Submit waits for a photo that is still being compressed', async () => {
  const { api, services } = await fillForm();
  services.photos.savePhoto.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 2_000, 'slow.jpg')));
  await addLibraryPhoto();

  await pressButton('Submit');
  await advanceTime(2_000);

  expect(api.maintenance.requests[0]!.photoKeys).toHaveLength(1);
});

test('removing a photo deletes its file', async () => {
  const { services } = await fillForm(2);

  await pressButton('Remove photo 1');

  expect([...services.photos.fileNames]).toEqual(['library-2.jpg']);
});

test('a picker that ignores the limit adds five photos', async () => {
  const { services } = await fillForm();
  services.photos.pickFromLibrary.mockResolvedValueOnce([...'abcdefg']);

  await addLibraryPhoto();

  expect(screen.getAllByRole('button', { name: /^Photo \d of 5$/ })).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});

test('the camera adds a photo', async () => {
  const { services } = await fillForm();

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await pressButton('Shutter');

  expect([...services.photos.fileNames]).toEqual(['camera-1.jpg']);
});

test('a denied camera offers the library', async () => {
  const { services } = await fillForm();
  jest.spyOn(services.scanner, 'requestPermission').mockResolvedValue('blocked' as never);

  await pressButton('Add a photo');
  await pressButton('Take a photo');

  expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
});

test('a pick that an Android restart interrupted joins the draft', async () => {
  const app = await fillForm();
  app.services.photos.getInterruptedPick.mockResolvedValueOnce(['interrupted']);

  await app.restart('/maintenance/new');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
