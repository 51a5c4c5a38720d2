import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MeterScreen } from '@/src/features/meters/meter-screen';

export default function MeterRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MeterScreen id={id} />;
}
