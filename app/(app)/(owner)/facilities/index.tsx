export { FacilityListScreen as default } from '@/features/facilities/owner/FacilityListScreen';
