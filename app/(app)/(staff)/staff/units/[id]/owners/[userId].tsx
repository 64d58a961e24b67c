export { EndOwnershipScreen as default } from '@/features/units/EndOwnershipScreen';
