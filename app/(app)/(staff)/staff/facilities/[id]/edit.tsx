export { FacilityEditorScreen as default } from '@/features/facilities/staff/FacilityFormScreen';
