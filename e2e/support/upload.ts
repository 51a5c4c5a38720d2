import type { startStandIn } from '../../backend/test/support/stand-in';
import { photoFile } from './photo';

/** Puts a photo on the server, as another device would have. */
export function uploadPhoto(
  server: Awaited<ReturnType<typeof startStandIn>>,
  userId: string,
  storageKey: string,
) {
  const { buffer, name, mimeType } = photoFile();
  const form = new FormData();
  form.append('id', storageKey);
  form.append('file', new File([new Uint8Array(buffer)], name, { type: mimeType }));
  return server.request(userId, 'POST', '/attachments', form);
}
