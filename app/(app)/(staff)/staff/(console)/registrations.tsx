export { RegistrationQueue as default } from '@/features/registration/RegistrationQueue';
