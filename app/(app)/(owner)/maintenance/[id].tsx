export { RequestScreen as default } from '@/features/maintenance/RequestScreen';
