import {
  addressSchema,
  credentialsSchema,
  type Done,
  doneSchema,
  MINUTE,
  passwordResetSchema,
  refreshTokenSchema,
  registrationSchema,
  sessionSchema,
  setupSchema,
  verificationSchema,
} from "@tribal-news/contract";
import type { Routes } from "../http/routes";
import { checkLimit } from "./attempts";
import { issueRegistrationCode, issueResetCode, reissueCode } from "./codes";
import { startCourier } from "./courier";
import { hashPassword } from "./passwords";
import { endSession, renewSession } from "./sessions";
import { completeSetup } from "./setup";
import { confirmRegistration, resetPassword, signIn } from "./signIn";

const OPEN = { access: "open" } as const;
/** For each route, and generous: a whole community can share one network address. */
const LIMITED = { ...OPEN, rateLimit: { max: 1000, timeWindow: 10 * MINUTE } };

const SIGNED_IN = { 200: sessionSchema };
const DONE = { 200: doneSchema };

export const authRoutes: Routes = async (app) => {
  const { store } = app;
  const courier = startCourier(app);

  app.post(
    "/auth/register",
    { config: LIMITED, schema: { body: registrationSchema, response: DONE } },
    async ({ body: { name, email, password } }): Promise<Done> => {
      await checkLimit(store.db, "letter", email);
      const passwordHash = await hashPassword(password);
      await courier.mail(
        await store.write((tx) => issueRegistrationCode(tx, { name, email, passwordHash })),
      );
      return { ok: true };
    },
  );

  for (const [url, issue] of [
    ["/auth/resend", reissueCode],
    ["/auth/forgot", issueResetCode],
  ] as const) {
    app.post(
      url,
      { config: LIMITED, schema: { body: addressSchema, response: DONE } },
      async ({ body }): Promise<Done> => {
        await courier.mailDiscreetly(() => store.write((tx) => issue(tx, body.email)));
        return { ok: true };
      },
    );
  }

  app.post(
    "/auth/verify",
    { config: LIMITED, schema: { body: verificationSchema, response: SIGNED_IN } },
    ({ body }) => confirmRegistration(app, body),
  );

  app.post(
    "/auth/reset",
    { config: LIMITED, schema: { body: passwordResetSchema, response: SIGNED_IN } },
    ({ body }) => resetPassword(app, body),
  );

  app.post(
    "/auth/login",
    { config: LIMITED, schema: { body: credentialsSchema, response: SIGNED_IN } },
    ({ body }) => signIn(app, body),
  );

  app.post(
    "/auth/refresh",
    { config: OPEN, schema: { body: refreshTokenSchema, response: SIGNED_IN } },
    ({ body }) => renewSession(app, body.refreshToken),
  );

  app.post(
    "/auth/logout",
    { config: OPEN, schema: { body: refreshTokenSchema, response: DONE } },
    async ({ body }): Promise<Done> => {
      await store.write((tx) => endSession(tx, body.refreshToken));
      return { ok: true };
    },
  );

  app.post(
    "/setup",
    { config: LIMITED, schema: { body: setupSchema, response: SIGNED_IN } },
    ({ body }) => completeSetup(app, body),
  );
};
