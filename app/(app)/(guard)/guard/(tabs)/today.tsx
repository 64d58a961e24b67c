export { TodayLogScreen as default } from '@/features/guard/TodayLogScreen';
