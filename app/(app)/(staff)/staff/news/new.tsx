export { NewAnnouncementScreen as default } from '@/features/news/NewAnnouncementScreen';
