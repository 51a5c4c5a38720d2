import { useMemo } from 'react';
import { useAccount } from '@/src/data/use-account';
import { fileStore } from '@/src/device/file-store';
import type { FileStore } from '@/src/device/file-types';

export function useFileStore(): FileStore {
  const { key } = useAccount();
  return useMemo(() => fileStore(key), [key]);
}
