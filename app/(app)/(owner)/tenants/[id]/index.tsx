export { TenantScreen as default } from '@/features/gate/tenants/TenantScreen';
