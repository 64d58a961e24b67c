export { AnnouncementsTab as default } from '@/features/news/AnnouncementsTab';
