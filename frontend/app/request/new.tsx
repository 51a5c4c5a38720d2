import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestFormScreen } from '@/src/features/requests/request-form-screen';

export default function RequestFormRoute(): ReactElement {
  const { assetId, description, inspectionId } = useLocalSearchParams<{
    assetId?: string;
    description?: string;
    inspectionId?: string;
  }>();
  return <RequestFormScreen assetId={assetId} description={description} inspectionId={inspectionId} />;
}
