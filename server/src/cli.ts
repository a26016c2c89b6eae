#!/usr/bin/env node
import { Command } from "commander";
import { makeAdministrator } from "./cli/admin";
import { runBackup, runRestore } from "./cli/backup";
import { serveDemo } from "./cli/demo";
import { serve } from "./cli/serve";
import { isDatabaseUnreachable, isDiskFull } from "./db/faults";
import { RELEASE } from "./release";

function explain(error: NodeJS.ErrnoException): string {
  const detail = error.message || error.code;
  if (error.code === "EADDRINUSE") return `That port is in use. Set PORT to another. (${detail})`;
  if (error.syscall === "listen") return `Cannot listen there. Check HOST and PORT. (${detail})`;
  if (error.code === "EACCES") {
    return `This user may not use that file or folder. Check its owner, or choose another. (${detail})`;
  }
  if (isDiskFull(error)) return `The disk is full. (${detail})`;
  if (isDatabaseUnreachable(error) || /^(28|3D)/.test(error.code ?? "")) {
    return `Cannot open the database. Check DATABASE_URL, and that it is running. (${detail})`;
  }
  return error.message;
}

// Everything that this process writes is the community's own, and no other user's to read.
process.umask(0o077);

const program = new Command("tribal-news")
  .description("News, emergency alerts and forms between a band office and its community")
  .version(RELEASE)
  .showHelpAfterError()
  .addHelpText(
    "after",
    "\nSettings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL, PUBLIC_URL,\nSMTP_URL, MAIL_FROM and TRUST_PROXY. See docs/hosting.md.",
  );
program.command("serve").description("serve the API and the app").action(serve);
program.command("demo").description("serve a throw-away sample community").action(serveDemo);
program
  .command("admin")
  .description("create an administrator, or restore one's access")
  .requiredOption("--email <address>", "the administrator's e-mail address")
  .requiredOption("--name <name>", "the administrator's name")
  .addHelpText("after", "\nThe password comes from a prompt, or from ADMIN_PASSWORD.")
  .action(makeAdministrator);
program
  .command("backup <file>")
  .description("write all records and files to one archive")
  .action(runBackup);
program
  .command("restore <file>")
  .description("fill an empty store from an archive")
  .action(runRestore);

program.parseAsync().catch((error: Error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
