import { defineMessages } from '../defineMessages';

export const administration = defineMessages({ errors: {} }, { errors: {} });
