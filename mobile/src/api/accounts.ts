import type {
  AccountDeletion,
  Address,
  Credentials,
  Done,
  PasswordReset,
  ProfileChange,
  Registration,
  Session,
  Setup,
  User,
  Verification,
} from "@tribal-news/contract";
import { adoptProfile } from "../store/account";
import { hasStatus, isOfflineFailure } from "./failure";
import { http } from "./http";
import { exchange } from "./transport";

// These carry no token, so their 401 means a wrong password and not an ended sign-in.
const ask = <Reply>(url: string, data: object): Promise<Reply> =>
  exchange<Reply>({ method: "POST", url, data });

let unansweredEmail: string | undefined;

/** A try whose reply was lost may have used the code up. If so, the password now signs in. */
async function spendCode(url: string, body: Verification): Promise<Session> {
  try {
    return await ask<Session>(url, body);
  } catch (error) {
    if (isOfflineFailure(error)) unansweredEmail = body.email;
    if (!hasStatus(error, 422) || unansweredEmail !== body.email) throw error;
    return sendCredentials(body).catch(() => Promise.reject(error));
  }
}

export const sendRegistration = (body: Registration): Promise<Done> => ask("/auth/register", body);
export const sendVerification = (body: Verification): Promise<Session> =>
  spendCode("/auth/verify", body);
export const askForNewCode = (body: Address): Promise<Done> => ask("/auth/resend", body);
export const sendCredentials = (body: Credentials): Promise<Session> => ask("/auth/login", body);
export const askForResetCode = (body: Address): Promise<Done> => ask("/auth/forgot", body);
export const sendPasswordReset = (body: PasswordReset): Promise<Session> =>
  spendCode("/auth/reset", body);
export const sendSetup = (body: Setup): Promise<Session> => ask("/setup", body);

export async function saveProfile(change: ProfileChange): Promise<void> {
  await adoptProfile(await http.patch<User>("/me", change));
}

export const deleteOwnAccount = (body: AccountDeletion): Promise<Done> => http.delete("/me", body);
