export { StackLayout as default } from '@/root/AccountLayout';

export const unstable_settings = { anchor: '(tabs)' };
