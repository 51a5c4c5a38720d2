import { createContext } from 'react';
import { fontCeilings } from '@/src/theme/tokens';

/** How far the text inside may grow. Bars that never scroll away lower it. */
export const TextCeiling = createContext<number>(fontCeilings.content);
