export { SlotBookingsScreen as default } from '@/features/facilities/staff/SlotBookingsScreen';
