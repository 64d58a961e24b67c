export { EmailScreen as default } from '@/features/auth/EmailScreen';
