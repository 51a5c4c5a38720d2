import type { Engine } from '../sync/engine';
import { useAccount } from './use-account';

export const useEngine = (): Engine => useAccount().engine;
