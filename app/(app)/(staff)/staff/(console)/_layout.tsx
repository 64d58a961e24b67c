export { ConsoleTabs as default } from '@/features/console/ConsoleTabs';
