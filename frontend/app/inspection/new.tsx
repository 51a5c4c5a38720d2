import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InspectionFormScreen } from '@/src/features/inspections/inspection-form-screen';

export default function InspectionFormRoute(): ReactElement {
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  return <InspectionFormScreen assetId={assetId} />;
}
