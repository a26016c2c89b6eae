import type { Problem } from "@tribal-news/contract";
import { strings } from "../i18n/en";

/** Why a call failed, in words that can be shown. It never carries what was sent. */
export class CallFailure extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is 0 when the server did not answer, so whether a write landed is unknown. */
  constructor(
    readonly status: number,
    problem: Problem,
  ) {
    super(problem.message);
    this.code = problem.code;
    this.fields = problem.fields ?? {};
  }
}

export const offlineFailure = (): CallFailure =>
  new CallFailure(0, { code: "offline", message: strings.common.youAreOffline });

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof CallFailure && statuses.includes(error.status);

export const hasCode = (error: unknown, code: string): boolean =>
  error instanceof CallFailure && error.code === code;

/** The server's message for each field that it refused. */
export const fieldsOf = (error: unknown): Record<string, string> =>
  error instanceof CallFailure ? error.fields : {};

export const isOfflineFailure = (error: unknown): boolean => hasStatus(error, 0);

export const messageOf = (error: unknown): string =>
  error instanceof CallFailure ? error.message : strings.common.unexpected;
