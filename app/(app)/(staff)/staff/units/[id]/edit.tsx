export { UnitEditorScreen as default } from '@/features/units/UnitEditorScreen';
