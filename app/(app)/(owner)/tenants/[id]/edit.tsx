export { TenantEditorScreen as default } from '@/features/gate/tenants/TenantFormScreen';
