import { idSchema } from "./common";
import { z } from "./zod";

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const FILE_TYPES = ["application/pdf", "image/jpeg", "image/png", "image/webp"] as const;
export type FileType = (typeof FILE_TYPES)[number];

export const mediaKeySchema = idSchema;

export const storedFileSchema = z.object({
  key: mediaKeySchema,
  mime: z.enum(FILE_TYPES),
  name: z.string(),
  size: z.number(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export const pictureSchema = z.object({
  key: mediaKeySchema,
  alt: z.string(),
  width: z.number(),
  height: z.number(),
  /** A tiny `data:` image to show while the picture loads. */
  placeholder: z.string(),
});
export type Picture = z.infer<typeof pictureSchema>;
