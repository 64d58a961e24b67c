import { callApi, createOwner } from '../support/api';
import { getButton, getField } from '../support/fixtures';
import { getSampleToken } from '../support/stack';

import { captureScreen } from './captureScreen';

const findThreadPath =
  (status: string, prefix = '') =>
  async () => {
    const { results } = await callApi(getSampleToken('owner'), `GET /feedback?status=${status}`);
    return `${prefix}/feedback/${results[0].id}`;
  };

captureScreen('feedback-list', { login: 'owner', path: '/feedback' });
captureScreen('feedback-empty', { login: async () => (await createOwner()).token, path: '/feedback' });
captureScreen('feedback-form', { login: 'owner', path: '/feedback/new' });
captureScreen('feedback-sent', {
  login: async () => (await createOwner()).token,
  path: '/feedback/new',
  async prepare(page, { feedback }) {
    await getField(page, feedback.form.subject).fill('The lift is slow');
    await getField(page, feedback.form.body).fill('It takes five minutes to arrive in the morning.');
    await getButton(page, feedback.send).click();
    await page.getByTestId('toast').waitFor();
  },
});
captureScreen('feedback-thread', { login: 'owner', path: findThreadPath('answered') });
captureScreen('feedback-closed', { login: 'owner', path: findThreadPath('closed') });
captureScreen('staff-feedback-queue', { login: 'staff', path: '/staff/feedback' });
captureScreen('staff-feedback-thread', { login: 'staff', path: findThreadPath('answered', '/staff') });
