import { problemSchema } from "@tribal-news/contract";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { REQUEST_TIMEOUT } from "../constants/limits";
import { serverAddress } from "../device/serverAddress";
import { setOffline } from "../store/connection";
import { CallFailure, offlineFailure } from "./failure";

const client = axios.create({ timeout: REQUEST_TIMEOUT, validateStatus: null });

/** The server is up but has lost its database, so it has no news to give either. */
const UNAVAILABLE = 503;

// The alerts, and each view's first page. A tag comes from a page's content, so the server confirms it only
// to a reader who would be sent that very page.
const heldPages = new Map<string, AxiosResponse>();

/** Signed-in pages are never stored by the HTTP cache, so the app asks for its own 304s. */
async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
  const { url, params, headers } = request;
  const isTagged = url === "/alerts" || (url === "/feed" && !params?.cursor && !params?.q);
  if (!isTagged) return client.request(request);
  const view = client.getUri(request);
  const held = heldPages.get(view);
  const reply = await client.request({
    ...request,
    headers: { ...headers, "If-None-Match": held?.headers.etag },
  });
  if (reply.status === 200) heldPages.set(view, reply);
  return reply.status === 304 && held ? held : reply;
}

/** One call, with no sign-in. Its outcome decides whether the app is offline. */
export async function exchange<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const reply = await send({ baseURL: serverAddress(), ...request }).catch(() => null);
  const isSuccess = reply !== null && reply.status < 300 && typeof reply.data === "object";
  const problem = isSuccess ? undefined : problemSchema.safeParse(reply?.data).data;
  // Anything but the API's own JSON came from a Wi-Fi sign-in page or a proxy.
  setOffline(!isSuccess && (!problem || reply?.status === UNAVAILABLE));
  if (isSuccess) return reply.data as Reply;
  throw reply && problem ? new CallFailure(reply.status, problem) : offlineFailure();
}
