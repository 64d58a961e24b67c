export { NewTenantScreen as default } from '@/features/gate/tenants/TenantFormScreen';
