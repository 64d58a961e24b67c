import { defineMessages } from '../defineMessages';

export const facilities = defineMessages({ errors: {} }, { errors: {} });
