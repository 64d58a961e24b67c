export { StaffRequestScreen as default } from '@/features/maintenance/staff/StaffRequestScreen';
