import { defineMessages } from '../defineMessages';

export const news = defineMessages({ errors: {} }, { errors: {} });
