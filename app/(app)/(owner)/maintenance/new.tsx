export { NewRequestScreen as default } from '@/features/maintenance/NewRequestScreen';
