export { TenantListScreen as default } from '@/features/gate/tenants/TenantListScreen';
