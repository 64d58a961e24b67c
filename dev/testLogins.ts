/** Accounts of the sample compound, which server/dev/seeds creates. */
export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', description: 'Owner of B12 · 4' },
  coOwner: { email: 'co-owner@example.com', description: 'Co-owner of B12 · 4, owner of A3 · 1' },
  guard: { email: 'guard@example.com', description: 'Guard' },
  staff: { email: 'staff@example.com', description: 'Staff' },
  pending: { email: 'pending@example.com', description: 'Waiting for approval' },
  rejected: { email: 'rejected@example.com', description: 'Rejected registration' },
  disabled: { email: 'disabled@example.com', description: 'Disabled account' },
};
