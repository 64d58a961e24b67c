export { MyUnitsScreen as default } from '@/features/registration/MyUnitsScreen';
