import type { AxiosRequestConfig } from "axios";
import { asReader } from "./tokens";
import { exchange } from "./transport";

function call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  return asReader((auth) => exchange({ ...request, headers: { ...request.headers, ...auth } }));
}

/** Calls the API as the present reader. Every failure is a `CallFailure`. */
export const http = {
  get: <Reply>(url: string, params?: object) => call<Reply>({ url, params }),
  post: <Reply>(url: string, data: object = {}, idempotencyKey?: string) =>
    call<Reply>({ method: "POST", url, data, headers: { "Idempotency-Key": idempotencyKey } }),
  put: <Reply>(url: string, data: object = {}) => call<Reply>({ method: "PUT", url, data }),
  patch: <Reply>(url: string, data: object, idempotencyKey?: string) =>
    call<Reply>({ method: "PATCH", url, data, headers: { "Idempotency-Key": idempotencyKey } }),
  delete: <Reply>(url: string, data?: object) => call<Reply>({ method: "DELETE", url, data }),
};
