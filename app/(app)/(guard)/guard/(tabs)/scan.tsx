export { ScanScreen as default } from '@/features/guard/ScanScreen';
