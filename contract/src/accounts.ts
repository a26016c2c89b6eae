import { blankAsUnset, idSchema, pageQuerySchema } from "./common";
import { BUILT_IN_GROUPS, MAX_GROUPS } from "./groups";
import { line, prose, visibleLength } from "./text";
import { topicSchema } from "./topics";
import { z } from "./zod";

export const ROLES = ["member", "staff", "admin", "support"] as const;
const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const personNameSchema = line(100, "Enter a name.");

const isStaffRole = (role: Role): boolean => role === "staff" || role === "admin";

/** Giving a staff role adds the Staff group, and taking it away removes it. */
export function groupsAfterRoleChange(groupIds: string[], from: Role, to?: Role): string[] {
  if (!to || !(isStaffRole(from) || isStaffRole(to))) return groupIds;
  const others = groupIds.filter((id) => id !== BUILT_IN_GROUPS.staff);
  return isStaffRole(to) ? [...others, BUILT_IN_GROUPS.staff] : others;
}

const EMAIL_MESSAGE = "Enter an e-mail address, like name@example.org.";

const emailSchema = z
  .string(EMAIL_MESSAGE)
  // Copying an address from a contact card or a message brings invisible marks along.
  .overwrite((email) =>
    email
      .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
      .trim()
      .toLowerCase(),
  )
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const newPasswordSchema = prose(MAX_PASSWORD_LENGTH, "Choose a password.").refine(
  (password) => visibleLength(password.slice(0, 1000)) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
const passwordSchema = prose(MAX_PASSWORD_LENGTH, "Enter your password.");

export const CODE_LENGTH = 6;
const CODE_MESSAGE = "Enter the six digits from the e-mail.";

const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

export const userSchema = z.object({
  id: idSchema,
  authSub: z.string(),
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  groupIds: z.array(idSchema),
  groupNames: z.array(z.string()),
  pushTokens: z.array(z.string()),
  topicPrefs: z.record(topicSchema, z.boolean()),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const addressSchema = z.object({ email: emailSchema });
export type Address = z.infer<typeof addressSchema>;

export const registrationSchema = addressSchema.extend({
  name: personNameSchema,
  password: newPasswordSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = addressSchema.extend({ password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const verificationSchema = credentialsSchema.extend({ code: codeSchema });
export type Verification = z.infer<typeof verificationSchema>;

export const passwordResetSchema = verificationSchema.extend({ password: newPasswordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string() });

export const profileChangeSchema = z.object({
  name: personNameSchema.optional(),
  /** Topics left out keep their setting. `emergency` stays on whatever is sent. */
  topicPrefs: z.partialRecord(topicSchema, z.boolean()).optional(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const accountDeletionSchema = z.object({ password: passwordSchema });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const MAX_PUSH_TOKEN_LENGTH = 1000;
export const pushTokenParamsSchema = z.object({
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/),
});

export const peopleQuerySchema = pageQuerySchema.extend({
  q: line(254).optional(),
  role: blankAsUnset(roleSchema),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const accessChangeSchema = z.object({
  role: roleSchema.optional(),
  groupIds: z.array(idSchema).max(MAX_GROUPS).optional(),
});
export type AccessChange = z.infer<typeof accessChangeSchema>;
