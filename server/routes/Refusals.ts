/** Checks bodies against the contract, and answers every failure in our own words. */

import type { FastifyError, FastifyInstance } from 'fastify';

import type { WireSchema } from '@api/contract';
import { failureKind, invalidField, Refusal } from '@server/Failures';

/** The longest valid hearing fits even if its every character is sent as two `\u` escapes. */
export const BODY_LIMIT_BYTES = 300_000;

function check(schema: WireSchema<unknown>, body: unknown): { value?: unknown; error?: Refusal } {
  const { data, error } = schema.safeParse(body);
  const issue = error?.issues[0];
  if (!issue) return { value: data };
  return { error: invalidField(issue.path.join('.') || 'body', issue.message) };
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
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

export function handleRefusals(app: FastifyInstance): void {
  app.setValidatorCompiler<WireSchema<unknown>>(
    ({ schema }) =>
      (body) =>
        check(schema, body)
  );
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, code, message, field } = toRefusal(error);
    if (status >= 500) {
      request.log.error({ route: request.routeOptions.url, cause: failureKind(error) }, code);
    }
    return reply.status(status).send({ error: code, message, field });
  });
}
