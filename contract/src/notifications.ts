import { z } from "./zod";

export const targetTypeSchema = z.enum(["post", "form", "request", "ticket"]);
export type TargetType = z.infer<typeof targetTypeSchema>;
