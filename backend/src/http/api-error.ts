/** A failure that the caller is told about, in the shape of `errorResponse`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const invalid = (message: string): ApiError => new ApiError(400, 'invalid', message);

export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `There is no such ${what} at your site.`);
