export { NotFoundScreen as default } from '@/root/FailureScreens';
