import type { Account } from './account';
import { accountOf, useSession } from './session';

export const useAccount = (): Account => useSession(accountOf);
