export { ReviewScreen as default } from '@/features/rentals/ReviewScreen';
