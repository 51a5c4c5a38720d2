import { type Me, meIn } from './me';
import { useAccount } from './use-account';
import { useSelect } from './use-records';

export function useMe(): Me {
  const { userId } = useAccount();
  const me = useSelect((records) => meIn(records, userId), [userId]);
  if (!me) throw new Error('A screen was shown before its user was known');
  return me;
}
