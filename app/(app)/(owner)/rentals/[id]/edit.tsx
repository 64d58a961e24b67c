export { ListingEditorScreen as default } from '@/features/rentals/ListingFormScreen';
