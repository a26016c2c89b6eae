import { blankAsUnset, idSchema } from "./common";
import { z } from "./zod";

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 100_000_000;

/** The widths that the server keeps smaller copies at. Any other `width` gets the next one up. */
export const PICTURE_WIDTHS = [160, 480, 960, 1920] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

export function pictureWidthFor(pixels: number): PictureWidth {
  return PICTURE_WIDTHS.find((width) => width >= pixels) ?? 1920;
}

export const PICTURE_TYPES = ["image/jpeg", "image/png", "image/webp"] as const;
export const DOCUMENT_TYPES = ["application/pdf", "image/jpeg"] as const;
export const FILE_TYPES = ["application/pdf", ...PICTURE_TYPES] as const;
export type FileType = (typeof FILE_TYPES)[number];

export const mediaKeySchema = idSchema;

export const mediaParamsSchema = z.object({ key: mediaKeySchema });

const WIDTH_MESSAGE = "Give the width as a whole number of pixels.";
export const mediaQuerySchema = z.object({
  width: blankAsUnset(z.coerce.number(WIDTH_MESSAGE).int(WIDTH_MESSAGE).min(1, WIDTH_MESSAGE)),
});

export const storedFileSchema = z.object({
  key: mediaKeySchema,
  mime: z.enum(FILE_TYPES),
  name: z.string(),
  size: z.number(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** A file, with its size in pixels if it is a picture. */
export const measuredFileSchema = storedFileSchema.extend({
  width: z.number().optional(),
  height: z.number().optional(),
});
export type MeasuredFile = z.infer<typeof measuredFileSchema>;

export const pictureSchema = z.object({
  key: mediaKeySchema,
  alt: z.string(),
  width: z.number(),
  height: z.number(),
  /** A tiny `data:` image to show while the picture loads. */
  placeholder: z.string(),
});
export type Picture = z.infer<typeof pictureSchema>;
