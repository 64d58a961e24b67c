import { ScrollView } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import type { Feedback } from '@/api/services/feedback';

import { buildFeedback, buildReply } from '../../../dev/api/resources/feedback';
import { chooseOption, createTestApp, pressButton, screen, typeText } from '../../../dev/testing/renderApp';

async function openWithFeedback(path: string, overrides: Partial<Feedback> = {}) {
  const app = createTestApp(path.startsWith('/staff') ? { role: 'staff', units: [] } : {});
  app.api.feedback.threads.push(buildFeedback({ id: 'f1', ...overrides }));
  await app.open(path);
  return app;
}

async function sendReply(text: string) {
  await typeText('Write a reply', text);
  await pressButton('Send');
}

test('a suggestion is sent with its one photo and opens as a thread', async () => {
  const app = createTestApp();
  await app.open('/feedback');

  await pressButton('New message');
  await chooseOption('Suggestion');
  await typeText('Subject', 'Shade');
  await typeText('Details', 'The playground needs shade.');
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await pressButton('Send');

  expect(await screen.findByText('We will tell you when management replies.')).toBeOnTheScreen();
  expect(app.api.feedback.threads).toMatchObject([{ type: 'suggestion', photoKey: app.api.photos.uploads[0]!.key }]);
});

test('a staff reply names its author', async () => {
  await openWithFeedback('/feedback/f1', { status: 'answered', replies: [buildReply()] });

  expect(await screen.findByText('Laila Kamel · Management')).toBeOnTheScreen();
});

test('a sent reply joins the thread and empties the input', async () => {
  await openWithFeedback('/feedback/f1');

  await sendReply('It is still dark.');

  expect(await screen.findByText('It is still dark.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
});

test('the input stays enabled while a reply is sent', async () => {
  const { api } = await openWithFeedback('/feedback/f1');
  await screen.findByLabelText('Write a reply');
  api.holdResponses();

  await sendReply('It is still dark.');

  expect(screen.getByLabelText('Write a reply')).not.toHaveProp('readOnly', true);
});

test('the thread scrolls to its end when the keyboard shows', async () => {
  await openWithFeedback('/feedback/f1', { replies: [buildReply()] });
  await screen.findByLabelText('Write a reply');
  const [, listener] = jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.findLast(([name]) => name === 'keyboardDidShow')!;
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

  listener(KeyboardController.state());

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('each reply has its own idempotency key', async () => {
  const { api } = await openWithFeedback('/feedback/f1');

  await sendReply('First');
  await sendReply('Second');

  expect(new Set(api.listRequests('POST /feedback/{id}/replies').map((reply) => reply.idempotencyKey)).size).toBe(2);
});

test('a reply that failed is still there after a restart', async () => {
  const app = await openWithFeedback('/feedback/f1');
  app.api.failRoute('POST /feedback/{id}/replies', 'unreachable');
  await sendReply('It is still dark.');

  await app.restart('/feedback/f1');

  expect(await screen.findByLabelText('Write a reply')).toHaveDisplayValue('It is still dark.');
});

test('staff close a thread from their queue, which ends its replies', async () => {
  await openWithFeedback('/staff/feedback');

  await pressButton(/The path is dark/);
  await pressButton('Close conversation');
  await pressButton('Close conversation');

  expect(await screen.findByText(/This conversation is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});
