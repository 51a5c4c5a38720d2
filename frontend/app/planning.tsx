import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlanningScreen } from '@/src/features/planning/planning-screen';

export default function PlanningRoute(): ReactElement {
  const { show } = useLocalSearchParams<{ show?: string }>();
  return <PlanningScreen show={show} />;
}
