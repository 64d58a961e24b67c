export { NewContactScreen as default } from '@/features/emergency/ContactFormScreen';
