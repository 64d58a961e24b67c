export { ContactListScreen as default } from '@/features/emergency/ContactListScreen';
