export { NewUnitScreen as default } from '@/features/units/NewUnitScreen';
