import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EquipmentScreen } from '@/src/features/assets/equipment-screen';

export default function EquipmentRoute(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return <EquipmentScreen parentId={parentId} />;
}
