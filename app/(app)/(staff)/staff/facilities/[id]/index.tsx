export { FacilityScheduleScreen as default } from '@/features/facilities/staff/FacilityScheduleScreen';
