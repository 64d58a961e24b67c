export { AnnouncementEditorScreen as default } from '@/features/news/AnnouncementEditorScreen';
