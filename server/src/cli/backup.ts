import { resolve } from "node:path";
import { SECOND } from "@tribal-news/contract";
import { backUp } from "../backup/backUp";
import type { Progress, Tally } from "../backup/format";
import { restore } from "../backup/restore";
import { MEGABYTE } from "../media/refusals";
import { readSettings } from "../settings";

const describe = ({ records, files, bytes }: Tally): string =>
  `${records} records and ${files} files (${(bytes / MEGABYTE).toFixed(1)} MB)`;

/** Prints a line every two seconds, and turns a request to stop into an error, which tidies up. */
function showProgress(): Progress {
  let [shownAt, isStopping] = [-Infinity, false];
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => (isStopping = true));
  return (stage, tally) => {
    if (isStopping) throw new Error("Stopped. Nothing was changed.");
    if (performance.now() - shownAt < 2 * SECOND) return;
    shownAt = performance.now();
    console.log(`${stage}: ${describe(tally)} so far`);
  };
}

export async function runBackup(file: string): Promise<void> {
  const result = await backUp(readSettings(process.env), resolve(file), showProgress());
  console.log(`Backed up ${describe(result)} to ${resolve(file)}`);
  if (result.missingFiles.length > 0) {
    const some = result.missingFiles.slice(0, 10).join(", ");
    throw new Error(
      `The backup lacks ${result.missingFiles.length} files that are gone from DATA_DIR/media. Check DATA_DIR. (${some})`,
    );
  }
}

export async function runRestore(file: string): Promise<void> {
  const tally = await restore(readSettings(process.env), resolve(file), showProgress());
  console.log(`Restored ${describe(tally)}`);
}
