import { z } from "@tribal-news/contract";
import { damaged, type Entry } from "./archive";

export const MANIFEST = "backup.json";
export const FORMAT = "tribal-news-backup/1";

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  createdAt: z.string(),
  migrations: z.array(z.string()).min(1),
});
export type Manifest = z.infer<typeof manifestSchema>;

const rowSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

export interface Tally {
  records: number;
  files: number;
  bytes: number;
}

export type Progress = (stage: string, tally: Tally) => void;

export const filePath = (key: string): string => `media/${key}`;
export const fileKeyIn = (path: string): string | undefined => /^media\/([\w-]+)$/.exec(path)?.[1];

export const tableIn = (path: string): string | undefined =>
  /^records\/(\w+)\/\d+\.jsonl$/.exec(path)?.[1];

export function recordsEntry(table: string, part: number, lines: string[]): Entry {
  const path = `records/${table}/${String(part).padStart(6, "0")}.jsonl`;
  return { path, bytes: Buffer.from(`${lines.join("\n")}\n`) };
}

function parse<Value>(schema: z.ZodType<Value>, json: string, path: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw damaged(`${path} cannot be read`);
  }
}

export function rowsIn({ path, bytes }: Entry): z.infer<typeof rowSchema>[] {
  const lines = bytes.toString().trimEnd().split("\n");
  return lines.map((line) => parse(rowSchema, line, path));
}

export function manifestIn({ path, bytes }: Entry): Manifest {
  if (path !== MANIFEST) throw damaged(`it does not start with ${MANIFEST}`);
  return parse(manifestSchema, bytes.toString(), path);
}
