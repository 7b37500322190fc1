import type { ErrorReply } from '@doorplate/core';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { invalidField, RequestError } from '../lib/errors';
import { DATA_HEADERS } from './headers';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large' };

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

function sendRefusal(reply: FastifyReply, { status, code, message, field }: RequestError) {
  return reply.status(status).send({ code, message, field } satisfies ErrorReply);
}

/** For an address that the router cannot read, which no hook or error handler sees. */
export function refuseAddress(_error: unknown, _request: unknown, reply: FastifyReply): void {
  const refusal = new RequestError(400, 'bad_request', 'That address is not valid');
  void sendRefusal(reply.headers(DATA_HEADERS), refusal);
}

/** Every error leaves as `{code, message}`. */
export function explainErrors(app: FastifyInstance, { logError }: Context): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const refusal = asRefusal(error);
    if (!refusal) logError(error);
    return sendRefusal(
      reply,
      refusal ?? new RequestError(500, 'server_error', 'The server could not do that. Try again'),
    );
  });
  app.setNotFoundHandler(() => {
    throw new RequestError(404, 'not_found', 'There is nothing at this address');
  });
}
