const REFUSALS = {
  401: { code: "not_signed_in", message: "Please sign in." },
  403: { code: "forbidden", message: "Your account is not allowed to do this." },
  422: { code: "invalid", message: "The server did not accept this." },
  500: { code: "server_error", message: "Something went wrong on the server. Try again." },
  503: { code: "unavailable", message: "The server cannot reach its database." },
};

/**
 * The fault switch. A fault is `{ kind, path?, method?, times?, fields? }`, where `kind` is a status
 * above, "timeout", "cut" (no network), "portal" (a Wi-Fi sign-in page) or "lostReply" (the route
 * runs, and its answer never arrives). `path` is a prefix.
 */
export function addFaultSwitch(app) {
  const state = { faults: [], calls: [] };

  app.addHook("onRequest", async (request, reply) => {
    state.calls.push(`${request.method} ${request.url}`);
    const fault = state.faults.find(
      ({ path = "/", method = request.method, times = Infinity }) =>
        times > 0 && method === request.method && request.url.startsWith(path),
    );
    if (!fault) return;
    if (fault.times) fault.times -= 1;
    if (fault.kind === "lostReply") request.losesReply = true;
    else if (fault.kind === "timeout") reply.hijack();
    else if (fault.kind === "cut") reply.hijack().raw.destroy();
    else if (fault.kind === "portal") return reply.type("text/html").send("<h1>Guest Wi-Fi</h1>");
    else return reply.status(fault.kind).send({ ...REFUSALS[fault.kind], fields: fault.fields });
  });
  app.addHook("onSend", async (request) => {
    if (request.losesReply) request.socket.destroy();
  });
  return state;
}
