import { callApi, createOwner } from '../support/api';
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
captureScreen('feedback-thread', { login: 'owner', path: findThreadPath('answered') });
captureScreen('feedback-closed', { login: 'owner', path: findThreadPath('closed') });
captureScreen('staff-feedback-queue', { login: 'staff', path: '/staff/feedback' });
captureScreen('staff-feedback-thread', { login: 'staff', path: findThreadPath('answered', '/staff') });
