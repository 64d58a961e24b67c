export { NewPermitScreen as default } from '@/features/gate/permits/PermitFormScreen';
