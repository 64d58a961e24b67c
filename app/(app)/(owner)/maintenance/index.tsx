export { RequestListScreen as default } from '@/features/maintenance/RequestListScreen';
