/** A request that we refuse. The message is for the person who made it. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const notFound = (thing: string) =>
  new RequestError(404, 'not_found', `That ${thing} does not exist, or has been removed`);

export const invalidField = (field: string, advice: string) =>
  new RequestError(400, 'invalid', `${field}: ${advice}`, field);

/** Stops a command with this one line, and no stack trace. */
export class StartError extends Error {}
