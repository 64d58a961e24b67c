export { MyBookingsScreen as default } from '@/features/facilities/owner/MyBookingsScreen';
