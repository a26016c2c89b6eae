import { createCipheriv } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

/** The same noise on every run. */
export function noise(length) {
  return createCipheriv("aes-128-ctr", Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(length),
  );
}

export function noisyPicture(width, height, channels = 3) {
  return sharp(noise(width * height * channels), { raw: { width, height, channels } });
}

export function plainPicture(width = 600, height = 400, background = "#2a7f62") {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const jpeg = () => plainPicture().jpeg().toBuffer();

/** A PDF of exactly `size` bytes. */
export function pdf(size = 2000) {
  const head = Buffer.from("%PDF-1.4\n1 0 obj\n<< >>\nstream\n");
  const tail = Buffer.from("\nendstream\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n");
  return Buffer.concat([head, noise(size - head.length - tail.length), tail]);
}

/** Every file that uploads have left in a community's data folder, and any unfinished upload. */
export async function leftOnDisk({ dataDir }) {
  const list = async (folder) =>
    (await readdir(join(dataDir, folder)).catch(() => [])).map((name) => `${folder}/${name}`);
  return (await Promise.all(["media", "cache", "tmp/uploads"].map(list))).flat();
}
