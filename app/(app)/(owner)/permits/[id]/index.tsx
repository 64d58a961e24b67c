export { PermitScreen as default } from '@/features/gate/permits/PermitScreen';
