export { PendingQuotes } from './PendingQuotes';
