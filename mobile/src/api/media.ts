import type { UseQueryOptions } from "@tanstack/react-query";
import { problemSchema, type MeasuredFile, storedFileSchema } from "@tribal-news/contract";
import { randomUUID } from "expo-crypto";
import { REQUEST_TIMEOUT } from "../constants/limits";
import { files } from "../device/files";
import type { Download, LocalFile, Place, Transfer } from "../device/files.types";
import { serverAddress } from "../device/serverAddress";
import { strings } from "../i18n/en";
import { CallFailure, offlineFailure } from "./failure";
import { http } from "./http";
import { serverCache } from "./serverCache";
import { asReader } from "./tokens";

export const fileQuery = (key: string): UseQueryOptions<MeasuredFile> => ({
  queryKey: ["file", key],
  queryFn: () => http.get<MeasuredFile>(`/media/${key}/about`),
  staleTime: Infinity,
});

export interface TransferOptions {
  signal?: AbortSignal;
  /** Takes the share that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Runs a transfer as the present reader. It may take any time, but not 15 s without progress. */
function transfer<Result>(
  path: string,
  { signal, onProgress }: TransferOptions,
  run: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  return asReader(async (auth) => {
    if (signal?.aborted) throw offlineFailure();
    const stopper = new AbortController();
    const stop = (): void => stopper.abort();
    let stall = setTimeout(stop, REQUEST_TIMEOUT);
    let isOver = false;
    signal?.addEventListener("abort", stop);
    try {
      return await run({
        url: serverAddress() + path,
        headers: { ...auth },
        signal: stopper.signal,
        onProgress(done, all) {
          if (isOver) return;
          clearTimeout(stall);
          stall = setTimeout(stop, REQUEST_TIMEOUT);
          if (all > 0) onProgress?.(Math.min(1, done / all));
        },
      });
    } catch (error) {
      throw error instanceof CallFailure ? error : offlineFailure();
    } finally {
      isOver = true;
      clearTimeout(stall);
      signal?.removeEventListener("abort", stop);
    }
  });
}

/** Fetches `path` and keeps it at `place`. */
export function downloadFile(
  path: string,
  place: Place,
  options: TransferOptions & Pick<Download, "isExpected">,
): Promise<void> {
  return transfer(path, options, async (each) => {
    const status = await files.download(place, { ...each, isExpected: options.isExpected });
    if (status === 200) return;
    throw new CallFailure(status, {
      code: "not_downloaded",
      message: strings.media.downloadFailed,
    });
  });
}

/** Sends a file. Repeating it with the same `idempotencyKey` stores nothing twice. */
export async function uploadFile(
  file: LocalFile,
  { idempotencyKey = randomUUID(), ...options }: TransferOptions & { idempotencyKey?: string } = {},
): Promise<MeasuredFile> {
  const stored = await transfer("/media", options, async (each) => {
    const headers = { ...each.headers, "Idempotency-Key": idempotencyKey };
    const { status, body } = await files.upload(file, { ...each, headers });
    const reply: unknown = JSON.parse(body);
    if (status !== 200) throw new CallFailure(status, problemSchema.parse(reply));
    return storedFileSchema.parse(reply);
  });
  serverCache.setQueryData(fileQuery(stored.key).queryKey, stored);
  return stored;
}
