export { ProfileRow } from './ProfileRow';
export { SettingsRows } from './SettingsRows';
