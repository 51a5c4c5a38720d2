import type { Asset } from './records';

export type AssetScope = 'asset' | 'components' | 'parent';

/** The assets whose work a scope shows: this one, this one with all below it, or its parent alone. */
export function assetsInScope(
  asset: Pick<Asset, 'id' | 'parentId'>,
  scope: AssetScope,
  componentsOf: (assetId: string) => readonly { id: string }[],
): string[] {
  if (scope === 'parent') return asset.parentId ? [asset.parentId] : [];
  const ids = new Set([asset.id]);
  if (scope === 'components')
    for (const id of ids) for (const component of componentsOf(id)) ids.add(component.id);
  return [...ids];
}
