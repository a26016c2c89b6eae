// npm runs this before it packs the project or installs it from git, and the package needs dist/ then.
// It also runs it after an install in a clone, where a build would only be a wait.
import { relative } from "node:path";
import { ROOT } from "./project.js";

const isInClone = !relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith("..");
if (!isInClone || !["install", "ci"].includes(process.env.npm_command)) await import("./build.js");
