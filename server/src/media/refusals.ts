import { MAX_FILE_BYTES, MAX_IMAGE_PIXELS } from "@tribal-news/contract";
import { invalid, Refusal } from "../http/refusal";

export const MEGABYTE = 1024 * 1024;

const aboutFile = (status: number, code: string, message: string): Refusal =>
  new Refusal(status, code, message, { file: message });

export const tooLarge = (): Refusal =>
  aboutFile(
    413,
    "too_large",
    `This file is too large. The limit is ${MAX_FILE_BYTES / MEGABYTE} MB.`,
  );

export const tooManyPixels = (): Refusal =>
  aboutFile(
    413,
    "too_large",
    `This picture is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
  );

export const overQuota = (allowance: string): Refusal =>
  aboutFile(
    413,
    "quota_reached",
    `This account has reached its storage limit of ${allowance}. Files that are not attached to anything are cleared after 30 days.`,
  );

export const wrongType = (): Refusal =>
  aboutFile(
    415,
    "wrong_type",
    "This type of file cannot be sent. Choose a PDF, JPEG, PNG or WebP.",
  );

export const heicRefused = (): Refusal =>
  aboutFile(415, "wrong_type", "HEIC photos cannot be sent. Save the photo as a JPEG first.");

export const cutShort = (what: string): Refusal =>
  invalid({ file: `This ${what} is cut short or damaged. Get a complete copy and try again.` });
