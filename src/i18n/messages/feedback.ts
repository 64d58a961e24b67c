import { defineMessages } from '../defineMessages';

export const feedback = defineMessages({ errors: {} }, { errors: {} });
