import type { ReactElement } from 'react';
import { PartsScreen } from '@/src/features/stock/parts-screen';

export default function PartsRoute(): ReactElement {
  return <PartsScreen />;
}
