export { ManualEntryScreen as default } from '@/features/guard/ManualEntryScreen';
