export { NewFeedbackScreen as default } from '@/features/feedback/NewFeedbackScreen';
