import { createContext, useContext } from 'react';

import type { Database } from '../services/database/database';

export interface Account {
  user: { id: string; email: string };
  database: Database;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (account === null) {
    throw new Error('useAccount must be called inside an AccountContext provider.');
  }
  return account;
}
