export { NewListingScreen as default } from '@/features/rentals/ListingFormScreen';
