export { MyPassScreen as default } from '@/features/gate/myPass/MyPassScreen';
