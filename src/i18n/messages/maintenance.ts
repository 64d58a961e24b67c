import { defineMessages } from '../defineMessages';

export const maintenance = defineMessages({ errors: {} }, { errors: {} });
