import { type ErrorResponse, limits } from '@millwright/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, invalid } from './api-error';

const problemsNamed = 5;

function explain(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { validation, validationContext, statusCode = 500, code, message } = error;
  if (validation) {
    const problems = validation
      .slice(0, problemsNamed)
      .map(
        (issue) =>
          `${issue.instancePath.slice(1).replaceAll('/', '.') || validationContext}: ${issue.message}`,
      );
    return invalid(problems.join('; '));
  }
  if (code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError(413, 'too_large', `A file can be at most ${limits.attachmentBytes / 2 ** 20} MB.`);
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      413,
      'too_large',
      `This request can be at most ${request.routeOptions.bodyLimit / 1024} kB.`,
    );
  }
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new ApiError(
      415,
      'invalid',
      'Set Content-Type to application/json, or for a file to multipart/form-data.',
    );
  }
  if (statusCode < 500) return new ApiError(statusCode, 'invalid', message);

  // A database error's other fields can quote the values that it was given.
  request.log.error({ code, stack: error.stack }, 'A request failed');
  return new ApiError(
    500,
    'server_error',
    'The server failed. Try again, and tell your administrator if it keeps failing.',
  );
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, headers } = explain(error, request);
  const body: ErrorResponse = { error: { code, message } };
  void reply.code(statusCode).headers(headers).type('application/json').send(body);
}
