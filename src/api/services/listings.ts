import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Listing = Schemas['Listing'];
export type ListingFilter = RouteQuery<'GET /listings'>;

export const fetchListings = (query: ListingFilter) => sendRequest('GET /listings', { query });

export const fetchListing = (id: string) => sendRequest('GET /listings/{id}', { params: { id } });

export const createListing = (submission: Submission<Schemas['CreateListingRequest']>) =>
  sendRequest('POST /listings', submission);

export const updateListing = ({ id, ...body }: { id: string } & Schemas['PatchedUpdateListingRequest']) =>
  sendRequest('PATCH /listings/{id}', { params: { id }, body });

export const deleteListing = (id: string) => sendRequest('DELETE /listings/{id}', { params: { id } });

export const pauseListing = (id: string) => sendRequest('POST /listings/{id}/pause', { params: { id } });

export const resumeListing = (id: string) => sendRequest('POST /listings/{id}/resume', { params: { id } });

export const approveListing = ({ id, version }: Listing) =>
  sendRequest('POST /listings/{id}/approve', { params: { id }, body: { version } });

export const rejectListing = ({ id, ...body }: { id: string } & Schemas['RejectionRequest']) =>
  sendRequest('POST /listings/{id}/reject', { params: { id }, body });
