export { EmergencyContactsPrefetch } from './EmergencyContactsPrefetch';
