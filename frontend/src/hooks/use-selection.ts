import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** The record that is open beside a list. It is kept in the address, so that a reload opens the same one. */
export function useSelection(): [string | undefined, (id: string) => void] {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { selected: inAddress } = useLocalSearchParams<{ selected?: string }>();
  const [selected, select] = useState(inAddress);
  useEffect(() => {
    if (selected !== inAddress) navigation.setParams({ selected });
  }, [navigation, selected, inAddress]);
  return [selected, select];
}
