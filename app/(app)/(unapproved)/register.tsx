export { RegistrationForm as default } from '@/features/registration/RegistrationForm';
