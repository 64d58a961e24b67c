export { MaintenanceQueue as default } from '@/features/maintenance/staff/MaintenanceQueue';
