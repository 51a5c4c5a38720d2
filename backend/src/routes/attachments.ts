import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { unescape } from 'node:querystring';

import multipart from '@fastify/multipart';
import { limits, mayOpenUpload } from '@millwright/domain';
import { fields, uploadResponse } from '@millwright/domain/schemas';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { type NewUpload, type Receive, storeUpload, uploadPath } from '../attachments/uploads';
import type { Store } from '../db/store';
import type { Api } from '../http/api';
import { invalid, notFound } from '../http/api-error';
import { readRecord } from '../records/read';

const formOverheadBytes = 64 * 1024;
const unknownType = 'application/octet-stream';
/** Types that a browser cannot run. Anything else is served as bytes to be saved. */
const shownTypes = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/heic']);
const savedTypes = new Set(['application/pdf', 'text/plain', 'text/csv']);

/** Phones send the name percent-encoded. */
const cleanName = (sent: string): string =>
  unescape(sent)
    .slice(-limits.shortText)
    .replace(/[\p{Cc}\p{Cs}/\\]/gu, '_') || 'file';

async function receiveForm(
  request: FastifyRequest,
  receive: Receive,
): Promise<Pick<NewUpload, 'id' | 'name' | 'mime'>> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  if (!request.isMultipart()) throw invalid('Send the file as multipart/form-data, in a field named "file".');
  if (Number(request.headers['content-length']) > limits.attachmentBytes + formOverheadBytes)
    throw new RequestFileTooLargeError();

  let id: unknown = randomUUID();
  let described: Pick<NewUpload, 'name' | 'mime'> | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        await receive(part.file);
        if (part.file.truncated) throw new RequestFileTooLargeError();
        described = { name: cleanName(part.filename ?? ''), mime: part.mimetype.slice(0, limits.shortText) };
      } else if (part.fieldname === 'id') id = part.value;
    }
  } catch (error) {
    // The parser's own errors carry no status. A failure of our disk names its system call.
    const { statusCode, syscall, message } = error as NodeJS.ErrnoException & { statusCode?: number };
    throw statusCode || syscall ? error : invalid(`The form is malformed: ${message}`);
  }
  if (!described) throw invalid('file: is missing');
  const key = fields.newId.safeParse(id);
  if (!key.success) throw invalid('id: must be a UUID');
  return { id: key.data, ...described };
}

export async function attachmentRoutes(api: Api, store: Store): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: limits.attachmentBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/attachments',
    {
      schema: {
        summary: 'Upload a photo or document',
        consumes: ['multipart/form-data'],
        body: z.object({ id: fields.newId.optional(), file: z.file() }),
        response: { 200: uploadResponse },
      },
      // The form is checked as it streams to disk.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const { user, site } = request.session;
      const storageKey = await storeUpload(store, async (receive) => ({
        ...(await receiveForm(request, receive)),
        siteId: site.id,
        userId: user.id,
      }));
      return { storageKey };
    },
  );

  api.get(
    '/attachments/:storageKey',
    { compress: false, schema: { summary: 'An uploaded file', params: z.object({ storageKey: fields.id }) } },
    async (request, reply) => {
      const { user, site } = request.session;
      const upload = await readRecord(store.db, site.id, 'upload', request.params.storageKey);
      if (!upload || !mayOpenUpload(user, upload)) throw notFound('attachment');
      const file = await open(uploadPath(store, site.id, upload.id));
      const shown = shownTypes.has(upload.mime);
      return reply
        .headers({
          'content-type': shown || savedTypes.has(upload.mime) ? upload.mime : unknownType,
          'content-length': upload.sizeBytes,
          'content-disposition': contentDisposition(upload.name, { type: shown ? 'inline' : 'attachment' }),
          'content-security-policy': "default-src 'none'; sandbox",
          'cache-control': 'private, max-age=31536000, immutable',
          vary: 'authorization',
        })
        .send(file.createReadStream());
    },
  );
}
