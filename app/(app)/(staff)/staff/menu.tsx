export { ConsoleMenuScreen as default } from '@/features/console/ConsoleMenuScreen';
