// Shared by the server, app and browser tests, so it uses nothing but Node's own HTTP client.
import { Buffer } from "node:buffer";
import { request as httpRequest } from "node:http";

export const PASSWORD = "cedar canoe 42";

/** A caller of the API. `get` and the like return the body and throw on an error status. */
export function clientFor(url, session = null) {
  const client = {
    session,
    user: session?.user ?? null,
    /** Resolves to `{ status, headers, body, bytes }` whatever the status. */
    send(method, path, body, extraHeaders = {}) {
      const isJson = body !== undefined && !Buffer.isBuffer(body);
      const payload = isJson ? Buffer.from(JSON.stringify(body)) : body;
      const headers = {
        ...(client.session && { authorization: `Bearer ${client.session.accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...(payload && { "content-length": payload.length }),
        ...extraHeaders,
      };
      return new Promise((resolve, reject) => {
        httpRequest(url + path, { method, headers }, (reply) => {
          const chunks = [];
          reply.on("data", (chunk) => chunks.push(chunk)).on("error", reject);
          reply.on("end", () => {
            const bytes = Buffer.concat(chunks);
            const isPlainJson =
              reply.headers["content-type"]?.startsWith("application/json") &&
              !reply.headers["content-encoding"] &&
              bytes.length > 0;
            const parsed = isPlainJson ? JSON.parse(bytes.toString()) : bytes.toString();
            resolve({ status: reply.statusCode, headers: reply.headers, body: parsed, bytes });
          });
        })
          .on("error", reject)
          .end(payload);
      });
    },
    /** Sends a file to `POST /media` and resolves as `send` does. */
    sendFile(bytes, name, extraHeaders = {}) {
      const head = `--cut-here-7f3a\r\nContent-Disposition: form-data; name="file"; filename="${name}"`;
      const parts = [
        Buffer.from(`${head}\r\n\r\n`),
        bytes,
        Buffer.from("\r\n--cut-here-7f3a--\r\n"),
      ];
      return client.send("POST", "/media", Buffer.concat(parts), {
        "content-type": "multipart/form-data; boundary=cut-here-7f3a",
        ...extraHeaders,
      });
    },
    upload: async (bytes, name) => bodyOf(await client.sendFile(bytes, name)),
    /** Publishes a public news post, with `fields` laid over it. Needs an administrator. */
    publish: (fields = {}) =>
      client.post("/admin/posts", {
        category: "news",
        title: "A notice",
        body: "From the band office.",
        audienceGroupIds: [],
        status: "published",
        ...fields,
      }),
    /** Opens a form with one question to any account, with `changes` laid over it. Needs an administrator. */
    addForm: (changes = {}) =>
      client.post("/admin/forms", {
        title: "Jacket order",
        fields: [{ key: "name", label: "Your name", type: "text", required: true }],
        requiresSignature: false,
        audienceGroupIds: [],
        open: true,
        ...changes,
      }),
  };
  for (const verb of ["get", "post", "put", "patch", "delete"]) {
    client[verb] = async (...call) => bodyOf(await client.send(verb.toUpperCase(), ...call));
  }
  return client;
}

function bodyOf({ status, body }) {
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
