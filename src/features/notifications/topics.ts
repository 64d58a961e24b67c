import type { InboxEntry, NotificationKind } from '@/api/services/notifications';

/** What a user switches on or off. */
export const TOPICS = {
  gate: { icon: 'people', tone: 'success' },
  maintenance: { icon: 'construct', tone: 'primary' },
  feedback: { icon: 'chatbubbles', tone: 'warning' },
  alerts: { icon: 'megaphone', tone: 'danger' },
  bookings: { icon: 'calendar', tone: 'success' },
  listings: { icon: 'key', tone: 'violet' },
  units: { icon: 'home', tone: 'primary' },
} as const;

export type Topic = keyof typeof TOPICS;

/** `path` is the screen that a tap opens, with {id} for the record's ID. */
const KINDS: Record<NotificationKind, { topic: Topic; path?: string }> = {
  permit_used: { topic: 'gate', path: '/permits/{id}' },
  permit_revoked: { topic: 'gate', path: '/permits/{id}' },
  tenant_pass_revoked: { topic: 'gate', path: '/tenants/{id}' },
  manual_entry: { topic: 'gate' },
  maintenance_updated: { topic: 'maintenance', path: '/maintenance/{id}' },
  maintenance_note_added: { topic: 'maintenance', path: '/maintenance/{id}' },
  feedback_replied: { topic: 'feedback', path: '/feedback/{id}' },
  alert_published: { topic: 'alerts', path: '/announcements/{id}' },
  booking_cancelled: { topic: 'bookings', path: '/bookings' },
  listing_approved: { topic: 'listings', path: '/rentals/{id}' },
  listing_rejected: { topic: 'listings', path: '/rentals/{id}' },
  registration_approved: { topic: 'units', path: '/units' },
  registration_rejected: { topic: 'units', path: '/units' },
  ownership_ended: { topic: 'units', path: '/units' },
  co_owner_added: { topic: 'units' },
};

/** A newer server can send a kind that this release does not know. */
const UNKNOWN_KIND: (typeof KINDS)[NotificationKind] = { topic: 'units' };

export function getTopic({ kind }: InboxEntry): Topic {
  return (KINDS[kind] ?? UNKNOWN_KIND).topic;
}

/** Undefined when the notification's own text is all there is to show. */
export function getRecordPath({ kind, recordId }: InboxEntry): string | undefined {
  return (KINDS[kind] ?? UNKNOWN_KIND).path?.replace('{id}', recordId);
}

export function listKinds(topic: Topic): NotificationKind[] {
  return (Object.keys(KINDS) as NotificationKind[]).filter((kind) => KINDS[kind].topic === topic);
}
