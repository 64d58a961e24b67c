import { type BookingFilter, cancelBooking, createBooking, fetchBookings } from '@/api/services/bookings';

import { useListQuery, useWriteMutation } from './shared';

export const useBookingsQuery = (filter: BookingFilter) => useListQuery('bookings', filter, fetchBookings);

export const useCreateBookingMutation = () => useWriteMutation(['bookings', 'facilities'], createBooking);

export const useCancelBookingMutation = () => useWriteMutation(['bookings', 'facilities'], cancelBooking);
