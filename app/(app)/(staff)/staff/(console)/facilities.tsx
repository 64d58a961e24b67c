export { FacilitiesTab as default } from '@/features/facilities/staff/FacilitiesTab';
