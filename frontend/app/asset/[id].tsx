import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssetScreen } from '@/src/features/assets/detail/asset-screen';

export default function AssetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetScreen id={id} />;
}
