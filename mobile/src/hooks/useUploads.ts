import type { StoredFile } from "@tribal-news/contract";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { isOfflineFailure, messageOf } from "../api/failure";
import { uploadFile } from "../api/media";
import { files } from "../device/files";
import { type Accepts, checkType, type PickedFile, UnfitFile } from "../device/pickers";
import { prepareFile } from "../device/prepareFile";
import { strings } from "../i18n/en";
import { uploadsUnderWay } from "../store/uploads";
import { useLatestRef } from "./useLatestRef";

interface Job {
  file: PickedFile;
  isPrepared?: boolean;
  idempotencyKey: string;
}

export interface Uploads {
  /** Set while files are being sent: the share of them that is done. */
  share: number | null;
  problem?: string;
  /** Set when some files failed only for want of a signal. */
  retry?: () => void;
  start: (pick: () => Promise<PickedFile[]>) => Promise<void>;
  cancel: () => void;
}

function explain(error: unknown): string {
  if (error instanceof UnfitFile) return error.message;
  return isOfflineFailure(error) ? strings.media.sendFailed : messageOf(error);
}

/** Picks files and sends them one after another. One that is refused does not stop the rest. */
export function useUploads(accepts: Accepts, onStored: (stored: StoredFile) => void): Uploads {
  const [share, setShare] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<{ problem?: string; unsent: Job[] }>({ unsent: [] });
  const stopper = useRef<AbortController>(null);
  const latestOnStored = useLatestRef(onStored);
  useEffect(() => () => stopper.current?.abort(), []);

  async function send(jobs: Job[]): Promise<void> {
    const own = (stopper.current = new AbortController());
    const { signal } = own;
    const problems: string[] = [];
    let unsent: Job[] = [];
    uploadsUnderWay.add(own);
    setOutcome({ unsent });
    for (const [index, job] of jobs.entries()) {
      const onProgress = (done: number): void => setShare((index + done) / jobs.length);
      try {
        onProgress(0);
        if (!job.isPrepared && !signal.aborted) job.file = await prepareFile(job.file, accepts);
        job.isPrepared = true;
        const stored = await uploadFile(job.file, {
          signal,
          onProgress,
          idempotencyKey: job.idempotencyKey,
        });
        checkType(stored.mime, accepts);
        if (!signal.aborted) latestOnStored.current(stored);
      } catch (error) {
        if (!signal.aborted) problems.push(strings.media.aboutFile(job.file.name, explain(error)));
        if (!signal.aborted && isOfflineFailure(error)) {
          unsent = jobs.slice(index);
          break;
        }
      }
      files.discard(job.file.uri);
    }
    uploadsUnderWay.delete(own);
    setShare(null);
    setOutcome({ problem: problems.join("\n") || undefined, unsent });
  }

  return {
    share,
    problem: outcome.problem,
    retry: outcome.unsent.length > 0 ? () => void send(outcome.unsent) : undefined,
    cancel: () => stopper.current?.abort(),
    async start(pick) {
      const picked = await pick().catch(() => null);
      if (!picked) return setOutcome({ problem: strings.media.pickerFailed, unsent: [] });
      if (picked.length > 0)
        await send(picked.map((file) => ({ file, idempotencyKey: randomUUID() })));
    },
  };
}
