export { ManualExitScreen as default } from '@/features/guard/ManualExitScreen';
