export { FeedbackListScreen as default } from '@/features/feedback/FeedbackListScreen';
