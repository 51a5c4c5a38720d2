import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PartScreen } from '@/src/features/stock/part-screen';

export default function PartRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PartScreen id={id} />;
}
