import type { MaintenanceStatus } from '@/api/services/maintenance';

export type StaffAction =
  'assign' | 'reassign' | 'quote' | 'requote' | 'startFree' | 'start' | 'complete' | 'note' | 'cancel';

/** What moves a request on. A quoted request waits for its owner. */
export const NEXT_ACTIONS: Partial<Record<MaintenanceStatus, StaffAction>> = {
  submitted: 'assign',
  assigned: 'quote',
  approved: 'start',
  in_progress: 'complete',
};

export const ALTERNATIVE_ACTIONS: Partial<Record<MaintenanceStatus, StaffAction>> = {
  assigned: 'startFree',
  quoted: 'requote',
};
