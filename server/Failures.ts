/** Failures whose wording is ours, and so is safe to print, log or send. */

/** Something that whoever runs a command has to put right, in one line. */
export class OperatorError extends Error {}

/** A request that is answered with this status and message. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(
    status: number,
    code: string,
    message: string,
    details: { field?: string; cause?: unknown } = {}
  ) {
    super(message, { cause: details.cause });
    this.status = status;
    this.code = code;
    this.field = details.field;
  }
}

export function invalidField(field: string, problem: string): Refusal {
  return new Refusal(400, 'invalid_request', `${field}: ${problem}`, { field });
}

/**
 * Names an error by its innermost code, HTTP status or class. The message is left out, since a
 * database's may quote a row, and a model vendor's the key or the prompt.
 */
export function failureKind(error: unknown): string {
  const { cause, status, code, constructor } = Object(error);
  if (cause) return failureKind(cause);
  if (error instanceof Refusal) return error.code;
  if (typeof status === 'number') return `HTTP ${status}`;
  return typeof code === 'string' ? code : constructor.name;
}

/** Runs a command, and turns its failure into one line and a failing exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : `Failed: ${failureKind(error)}`);
    process.exitCode = 1;
  });
}
