export { NewFacilityScreen as default } from '@/features/facilities/staff/FacilityFormScreen';
