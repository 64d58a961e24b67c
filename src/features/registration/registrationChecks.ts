import type { Registration } from '@/api/services/registrations';

export type ApprovalWarning = 'newUnit' | 'coOwner' | 'otherPhone';

export function hasPhoneMismatch({ unit, isPhoneMatching }: Registration): boolean {
  return Boolean(unit?.contactPhone) && !isPhoneMatching;
}

/** What staff confirm before approving. Undefined when no warning applies. */
export function findApprovalWarning(registration: Registration): ApprovalWarning | undefined {
  if (!registration.isUnitOnRecord) return 'newUnit';
  if (registration.ownerNames?.length) return 'coOwner';
  return hasPhoneMismatch(registration) ? 'otherPhone' : undefined;
}
