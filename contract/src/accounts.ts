import { idSchema } from "./common";
import { line } from "./text";
import { topicSchema } from "./topics";
import { z } from "./zod";

export const ROLES = ["member", "staff", "admin", "support"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const personNameSchema = line(100, "Enter a name.");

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
