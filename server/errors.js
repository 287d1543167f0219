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

const CODES = { 404: 'notFound', 429: 'tooManyTries' };
const POSTGRES_BAD_CHARACTER = '22021';

/** Answers every failure as `{code, message}`. */
export const answerError = (error, request, reply) => {
  const status = error.statusCode ?? 500;
  if (error instanceof HttpError) {
    return reply
      .code(status)
      .send({ code: error.code, message: error.message });
  }
  if (error.code === POSTGRES_BAD_CHARACTER) {
    return reply
      .code(400)
      .send({ code: 'invalid', message: 'Text cannot hold a NUL character' });
  }
  if (status === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return reply.code(413).send({
      code: 'tooLarge',
      message: `The request is larger than the limit of ${megabytes} MB`,
    });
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
