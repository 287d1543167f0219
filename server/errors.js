import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** A refusal. The app words it from `code`, under `serverErrors` in its strings. */
export class HttpError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const signInEnded = () =>
  new HttpError(401, 'signInEnded', 'Sign in again');

const CODES = { 404: 'notFound', 413: 'tooLarge', 429: 'tooManyTries' };

/** Answers every failure as `{code, message}`. */
export const answerError = (error, request, reply) => {
  const status = error.statusCode ?? 500;
  if (error instanceof HttpError) {
    return reply
      .code(status)
      .send({ code: error.code, message: error.message });
  }
  if (status < 500) {
    const code = hasZodFastifySchemaValidationErrors(error)
      ? 'invalid'
      : CODES[status];
    return reply
      .code(status)
      .send({ code: code ?? 'refused', message: error.message });
  }
  request.log.error(error);
  return reply
    .code(500)
    .send({ code: 'serverFault', message: 'The server failed' });
};
