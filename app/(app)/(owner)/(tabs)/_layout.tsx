export { OwnerTabs as default } from '@/features/home/OwnerTabs';
