import { fieldMessages, type Problem, type z } from "@tribal-news/contract";
import type { FastifyError, FastifyInstance } from "fastify";
import { invalid, notFound, Refusal } from "./refusal";

function toRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal(413, "too_large", "This is too large to send.");
  if (status === 400) return invalid({ body: error.message });
  return status < 500 ? new Refusal(status, "refused", error.message) : null;
}

/** Checks input against the contract and gives every failure the one `Problem` shape. */
export function answerErrors(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    // A malformed id names nothing, which is what 404 says.
    return { error: httpPart === "params" ? notFound() : invalid(fieldMessages(error.issues)) };
  });

  app.setNotFoundHandler(() => {
    throw notFound();
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = toRefusal(error);
    if (!refusal) {
      // The route's pattern and the stack alone: URLs and driver errors can hold what people typed.
      request.log.error({ route: request.routeOptions.url, stack: error.stack }, "request failed");
    }
    const { status, code, message, fields } =
      refusal ?? new Refusal(500, "server_error", "Something went wrong on the server. Try again.");
    const problem: Problem = { code, message, fields };
    return reply.status(status).type("application/json").send(JSON.stringify(problem));
  });
}
