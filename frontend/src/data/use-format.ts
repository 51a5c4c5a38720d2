import { useMemo } from 'react';
import { type Format, formatFor } from './format';
import { useEngine } from './use-engine';
import { useMe } from './use-me';

export function useFormat(): Format {
  const { records } = useEngine();
  const { user, site } = useMe();
  return useMemo(() => formatFor(records, user.id, site), [records, user.id, site]);
}
