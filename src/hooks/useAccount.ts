import { createContext, use } from 'react';

import type { Account, Unit } from '@/api/services/account';
import { useAppSelector } from '@/redux/store';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called below the (app) layout.');
  return account;
}

/** Undefined when the account has no unit, such as after a sale. */
export function useSelectedUnit(): Unit | undefined {
  const { units } = useAccount();
  const selectedUnitId = useAppSelector((state) => state.session.selectedUnitId);
  return units.find((unit) => unit.id === selectedUnitId) ?? units[0];
}
