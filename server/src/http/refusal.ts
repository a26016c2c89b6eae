/** A request that the server turns down on purpose. The message is shown to people as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const notSignedIn = (message: string = "Please sign in."): Refusal =>
  new Refusal(401, "not_signed_in", message);

export const forbidden = (): Refusal =>
  new Refusal(403, "forbidden", "Your account is not allowed to do this.");

/** One wording for what is absent and what is hidden, so that the two cannot be told apart. */
export const notFound = (): Refusal =>
  new Refusal(404, "not_found", "This is not available. It may have been removed.");

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export function invalid(fields: Record<string, string>): Refusal {
  const [only, ...others] = Object.values(fields);
  const message = only && others.length === 0 ? only : "Some fields need another look.";
  return new Refusal(422, "invalid", message, fields);
}

export const tooMany = (message: string): Refusal => new Refusal(429, "too_many", message);

export const unavailable = (): Refusal =>
  new Refusal(503, "unavailable", "The server cannot reach its database. Try again in a moment.");

export const diskFull = (): Refusal =>
  new Refusal(
    507,
    "disk_full",
    "The server's disk is full, so this was not saved. Tell the band office.",
  );
