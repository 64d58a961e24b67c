export { ListingScreen as default } from '@/features/rentals/ListingScreen';
