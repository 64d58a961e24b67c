export { InboxButton } from './InboxButton';
export { expectsPushes, PushReceiver } from './PushReceiver';
