import { MINUTE } from "@tribal-news/contract";
import type { Letter } from "../mail/mailer";
import { CODE_LIFETIME } from "./codes";

// No letter repeats what the registrant typed: anyone can register any address.

type Wording = Omit<Letter, "to">;

const LASTS = `It works for ${CODE_LIFETIME / MINUTE} minutes. The band office will never ask you for it.`;

export const registrationLetter = (nation: string, code: string): Wording => ({
  subject: `${code} is your code for ${nation}`,
  text: [
    `Enter this code in the ${nation} app to finish creating your account:`,
    code,
    LASTS,
    "If you did not ask for an account, ignore this message. None will be made.",
  ].join("\n\n"),
});

export const resetLetter = (nation: string, code: string): Wording => ({
  subject: `${code} is your password reset code for ${nation}`,
  text: [
    `Enter this code in the ${nation} app to choose a new password:`,
    code,
    LASTS,
    "If you did not ask for it, ignore this message. Your password stays as it is.",
  ].join("\n\n"),
});

export const alreadyRegisteredLetter = (nation: string): Wording => ({
  subject: `You already have an account with ${nation}`,
  text: [
    `Someone tried to create an account in the ${nation} app with this address, which already has one.`,
    'If it was you, go back and sign in, or choose "Forgot your password?".',
    "If it was not you, ignore this message. Your account has not changed.",
  ].join("\n\n"),
});
