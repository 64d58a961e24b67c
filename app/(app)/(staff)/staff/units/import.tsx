export { ImportScreen as default } from '@/features/units/import/ImportScreen';
