import { type Asset, type AssetScope, assetsInScope } from '@millwright/domain';
import { useSelect } from '@/src/data/use-records';

export const useAssetIds = (asset: Asset, scope: AssetScope): readonly string[] =>
  useSelect(
    (records) => assetsInScope(asset, scope, (id) => records.list('asset', 'parent', id)),
    [asset, scope],
  );
