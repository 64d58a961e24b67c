export { BookingScreen as default } from '@/features/facilities/owner/BookingScreen';
