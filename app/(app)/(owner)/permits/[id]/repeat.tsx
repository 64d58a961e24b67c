export { RepeatPermitScreen as default } from '@/features/gate/permits/PermitFormScreen';
