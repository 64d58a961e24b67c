export { HomeRedirect as default } from '@/root/AccountLayout';
