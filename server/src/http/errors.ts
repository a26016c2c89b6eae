import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { fieldMessages, type Problem, type z } from "@tribal-news/contract";
import type {
  ConnectionError,
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from "fastify";
import { isDatabaseUnreachable, isDiskFull } from "../db/faults";
import { forLog } from "../logging";
import { diskFull, invalid, notFound, Refusal, unavailable } from "./refusal";

const UNREADABLE: Record<string, [status: number, message: string]> = {
  HPE_HEADER_OVERFLOW: [431, "The address or the headers are too long."],
  ERR_HTTP_REQUEST_TIMEOUT: [408, "This took too long to arrive. Send it again."],
};

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (error.code === "FST_ERR_BAD_URL" || status === 404 || status === 414) return notFound();
  if (status === 413) return new Refusal(413, "too_large", "This is too large to send.");
  if (status === 400) return invalid({ body: error.message });
  if (status < 500) return new Refusal(status, "refused", error.message);
  if (isDiskFull(error)) return diskFull();
  if (isDatabaseUnreachable(error)) return unavailable();
  return new Refusal(500, "server_error", "Something went wrong on the server. Try again.");
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, fields } = toRefusal(error);
  // The route's pattern, because its URL can hold a search or a token.
  if (status >= 500) request.log.error({ route: request.routeOptions.url, ...forLog(error) }, code);
  const problem: Problem = { code, message, fields };
  reply.status(status).type("application/json").send(JSON.stringify(problem));
}

/** Answers what Node's parser turned down, before there was a request to reply to. */
export function refuseConnection({ code }: ConnectionError, socket: Socket): void {
  const [status, message] = UNREADABLE[code] ?? [400, "This is not an HTTP request."];
  const body = JSON.stringify({ code: "unreadable", message } satisfies Problem);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "content-type: application/json",
    `content-length: ${body.length}`,
    "connection: close",
  ];
  if (socket.writable) socket.write(`${head.join("\r\n")}\r\n\r\n${body}`);
  socket.destroy();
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
  app.setErrorHandler(sendProblem);
}
