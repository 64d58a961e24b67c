import { defineMessages } from '../defineMessages';

export const emergency = defineMessages({ errors: {} }, { errors: {} });
