import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionScreen } from '@/src/features/inspections/inspection-screen';

export default function InspectionRoute(): ReactElement {
  const { id, assetId, at } = useLocalSearchParams<{ id: string; assetId?: string; at?: string }>();
  return <InspectionScreen id={id} assetId={assetId} at={at} />;
}
