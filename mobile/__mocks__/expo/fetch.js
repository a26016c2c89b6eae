const { get } = require("node:http");
const { Readable } = require("node:stream");

/** A streaming GET through Node, which is all that the app asks of `expo/fetch`. */
exports.fetch = (url, { headers, signal }) =>
  new Promise((resolve, reject) => {
    const request = get(url, { headers, agent: false }, (response) =>
      resolve({
        url,
        status: response.statusCode,
        headers: { get: (name) => response.headers[name] },
        body: Readable.toWeb(response),
      }),
    ).on("error", reject);
    signal.addEventListener("abort", () => request.destroy());
  });
