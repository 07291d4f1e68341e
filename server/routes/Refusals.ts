/** Checks bodies against the contract, and answers every failure in our own words. */

import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { WireSchema } from '@api/contract';
import { failureKind, invalidField, Refusal } from '@server/Failures';

/** The longest valid hearing fits even if its every character is sent as two `\u` escapes. */
export const BODY_LIMIT_BYTES = 300_000;

const NOT_FOUND = new Refusal(404, 'not_found', 'There is no such route.');

function check(schema: WireSchema<unknown>, body: unknown): { value?: unknown; error?: Refusal } {
  const { data, error } = schema.safeParse(body);
  const issue = error?.issues[0];
  if (!issue) return { value: data };
  return { error: invalidField(issue.path.join('.') || 'body', issue.message) };
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_BAD_URL') return NOT_FOUND;
  switch (error.statusCode) {
    case 400:
      return invalidField('body', 'Must be valid JSON');
    case 413:
      return new Refusal(413, 'too_large', `The body must be at most ${BODY_LIMIT_BYTES} bytes.`);
    case 415:
      return new Refusal(415, 'not_json', 'Content-Type must be application/json.');
    default:
      return new Refusal(503, 'unavailable', 'The service is unavailable.', { cause: error });
  }
}

/** Also Fastify's `frameworkErrors`, for what fails before a route has been looked up. */
export function refuse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  const { status, code, message, field } = toRefusal(error);
  if (status >= 500) {
    request.log.error({ route: request.routeOptions.url, cause: failureKind(error) }, code);
  }
  return reply.status(status).send({ error: code, message, field });
}

export function handleRefusals(app: FastifyInstance): void {
  app.setValidatorCompiler<WireSchema<unknown>>(
    ({ schema }) =>
      (body) =>
        check(schema, body)
  );
  app.setNotFoundHandler(() => {
    throw NOT_FOUND;
  });
  app.setErrorHandler(refuse);
}
