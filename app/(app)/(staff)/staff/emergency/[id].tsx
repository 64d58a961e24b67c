export { ContactEditorScreen as default } from '@/features/emergency/ContactFormScreen';
