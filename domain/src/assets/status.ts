import type { Context, Handler } from '../changes/context';
import { refuse } from '../changes/refusal';
import type { Asset } from './records';

export const assetLabel = (asset: Pick<Asset, 'code' | 'name'>): string => `${asset.code} ${asset.name}`;

export function assetInService({ records }: Context, assetId: string): Asset {
  const asset = records.need('asset', assetId);
  if (asset.status === 'retired') refuse('asset_retired', { asset: assetLabel(asset) });
  return asset;
}

export const setAssetStatus: Handler<'asset.update'> = (context, { id, status }) => {
  const asset = assetInService(context, id);
  if (asset.status === status) return;
  context.records.put('asset', { ...asset, status, downSince: status === 'down' ? context.at : undefined });
};
