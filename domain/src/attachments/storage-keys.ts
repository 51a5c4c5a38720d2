import type { Intent } from '../changes/change';

/** The files that must be on the server before a change can be applied. */
export function storageKeysOf(intent: Intent): string[] {
  if (intent.op !== 'create') return [];
  if (intent.entity === 'attachment') return [intent.payload.storageKey];
  if (intent.entity === 'workRequest') return intent.payload.photoKeys;
  if (intent.entity !== 'workHistory' || intent.payload.type !== 'direct') return [];
  return intent.payload.attachments?.map(({ storageKey }) => storageKey) ?? [];
}
