export { FeedbackQueue as default } from '@/features/feedback/FeedbackQueue';
