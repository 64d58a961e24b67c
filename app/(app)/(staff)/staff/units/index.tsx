export { UnitListScreen as default } from '@/features/units/UnitListScreen';
