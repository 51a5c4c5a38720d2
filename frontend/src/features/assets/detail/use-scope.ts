import { type Asset, type AssetScope, assetsInScope } from '@millwright/domain';
import { useMemo, useState } from 'react';
import { useRecord, useSelect } from '@/src/data/use-records';

/** Whose work an asset's screen shows. */
export interface Scope {
  value: AssetScope;
  choose: (scope: AssetScope) => void;
  assetIds: readonly string[];
  /** The asset with its components, whatever the scope. */
  familyIds: readonly string[];
  parent?: Asset;
}

const useAssetIds = (asset: Asset, scope: AssetScope): readonly string[] =>
  useSelect(
    (records) => assetsInScope(asset, scope, (id) => records.list('asset', 'parent', id)),
    [asset, scope],
  );

export function useScope(asset: Asset): Scope {
  const [value, choose] = useState<AssetScope>('asset');
  const assetIds = useAssetIds(asset, value);
  const familyIds = useAssetIds(asset, 'components');
  const parent = useRecord('asset', asset.parentId);
  return useMemo(
    () => ({ value, choose, assetIds, familyIds, parent }),
    [value, assetIds, familyIds, parent],
  );
}
