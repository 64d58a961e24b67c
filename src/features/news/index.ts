export { LatestNews } from './LatestNews';
export { UnreadAlerts } from './UnreadAlerts';
