export { AccountStatusScreen as default } from '@/features/registration/AccountStatusScreen';
