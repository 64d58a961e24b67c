export { CallManagementButton } from './CallManagementButton';
export { EmergencyContactsPrefetch } from './EmergencyContactsPrefetch';
