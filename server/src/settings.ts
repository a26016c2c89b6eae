import { resolve } from "node:path";
import { z } from "@tribal-news/contract";

const PORT_MESSAGE = "must be a whole number from 0 to 65535";

// A bare "/" or "#" ends the host early, so that part of the password would be looked up as one.
const hasWholePassword = (url: string): boolean => !/^\w+:\/\/[^/?#]*[/#][^?]*@/.test(url);
const PASSWORD_MESSAGE = "needs its password percent-encoded: / is %2F, and # is %23";

const environmentSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce
      .number(PORT_MESSAGE)
      .int(PORT_MESSAGE)
      .min(0, PORT_MESSAGE)
      .max(65535, PORT_MESSAGE)
      .default(8080),
    DATA_DIR: z.string().default("./data"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .refine(hasWholePassword, PASSWORD_MESSAGE)
      .optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must start with https://" }).optional(),
    SMTP_URL: z
      .string()
      .refine(hasWholePassword, { error: PASSWORD_MESSAGE, abort: true })
      .check(z.url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" }))
      .optional(),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
    TRUST_PROXY: z.stringbool("must be true or false").default(false),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "is needed when SMTP_URL is set",
  });

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  trustProxy: boolean;
}

/** Reads the environment, where a blank value means unset. Throws one error naming every fault. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
    );
  }
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ""),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY,
  };
}
