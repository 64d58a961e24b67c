export { ReviewQueue as default } from '@/features/rentals/ReviewQueue';
