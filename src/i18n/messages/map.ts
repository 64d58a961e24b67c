import { defineMessages } from '../defineMessages';

export const map = defineMessages({ errors: {} }, { errors: {} });
