import { getButton } from '../support/fixtures';

import { breakRoute, captureScreen } from './captureScreen';

captureScreen('emergency', { login: 'owner', path: '/emergency' });
captureScreen('emergency-not-loaded', {
  login: 'owner',
  path: '/emergency',
  beforeLoad: breakRoute('/emergency-contacts', 'fail'),
  prepare: (page, { emergency }) => page.getByText(emergency.listMissing).scrollIntoViewIfNeeded(),
});
captureScreen('staff-emergency', { login: 'staff', path: '/staff/emergency' });
captureScreen('staff-emergency-delete', {
  login: 'staff',
  path: '/staff/emergency',
  prepare: (page, { emergency }) =>
    getButton(page, emergency.editor.deleteNamed.replace('{{label}}', 'Main gate security')).click(),
});
captureScreen('staff-emergency-form', { login: 'staff', path: '/staff/emergency/new' });
