import type { ErrorReply } from '@doorplate/core';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { invalidField, RequestError } from '../lib/errors';

const CODES: Record<number, string> = { 413: 'too_large', 429: 'too_many_requests' };

function asRefusal(error: FastifyError): RequestError | null {
  if (error instanceof RequestError) return error;
  const { validation: [issue] = [], validationContext, statusCode = 500, message } = error;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return invalidField(field ?? 'body', issue.message ?? 'Check this field');
  }
  return statusCode < 500
    ? new RequestError(statusCode, CODES[statusCode] ?? 'bad_request', message)
    : null;
}

/** Every error leaves as `{code, message}`. */
export function explainErrors(app: FastifyInstance, { logError }: Context): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const refusal = asRefusal(error);
    if (!refusal) logError(error);
    const { status, code, message, field } =
      refusal ?? new RequestError(500, 'server_error', 'The server could not do that. Try again');
    return reply.status(status).send({ code, message, field } satisfies ErrorReply);
  });
  app.setNotFoundHandler(() => {
    throw new RequestError(404, 'not_found', 'There is nothing at this address');
  });
}
