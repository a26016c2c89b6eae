import { problemSchema } from "@tribal-news/contract";
import axios, { type AxiosRequestConfig } from "axios";
import { REQUEST_TIMEOUT } from "../constants/limits";
import { serverAddress } from "../device/serverAddress";
import { setOffline } from "../store/connection";
import { CallFailure, offlineFailure } from "./failure";

const client = axios.create({ timeout: REQUEST_TIMEOUT, validateStatus: null });

/** One call, with no sign-in. Its outcome decides whether the app is offline. */
export async function exchange<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const reply = await client.request({ baseURL: serverAddress(), ...request }).catch(() => null);
  if (request.signal?.aborted) throw offlineFailure();
  const isSuccess = reply !== null && reply.status < 300 && typeof reply.data === "object";
  const problem = isSuccess ? undefined : problemSchema.safeParse(reply?.data).data;
  // Anything but the API's own JSON came from a Wi-Fi sign-in page or a proxy.
  setOffline(!isSuccess && !problem);
  if (isSuccess) return reply.data as Reply;
  throw reply && problem ? new CallFailure(reply.status, problem) : offlineFailure();
}
