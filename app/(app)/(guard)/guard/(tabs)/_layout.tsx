export { GuardTabs as default } from '@/features/guard/GuardTabs';
