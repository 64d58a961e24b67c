import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Booking = Schemas['Booking'];
export type BookingFilter = RouteQuery<'GET /bookings'>;

export const fetchBookings = (query: BookingFilter) => sendRequest('GET /bookings', { query });

export const createBooking = (submission: Submission<Schemas['CreateBookingRequest']>) =>
  sendRequest('POST /bookings', submission);

export const cancelBooking = (id: string) => sendRequest('POST /bookings/{id}/cancel', { params: { id } });
