import { defineMessages } from '../defineMessages';

export const rentals = defineMessages({ errors: {} }, { errors: {} });
