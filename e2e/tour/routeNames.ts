import { readFileSync } from "node:fs";
import ts from "typescript";

const FILE = "mobile/src/navigations/routes.ts";

/** Every screen's name. They are declared as types, so the compiler has to read them out. */
export function routeNames() {
  const source = ts.createSourceFile(FILE, readFileSync(FILE, "utf8"), ts.ScriptTarget.Latest);
  const typeNamed = (name) => source.statements.find((each) => each.name?.text === name).type;
  const tabs = typeNamed("TabParams").typeArguments[0].types.map(({ literal }) => literal.text);
  const stack = typeNamed("StackParams").members.map(({ name }) => name.text);
  return [...tabs, ...stack.filter((name) => name !== "Tabs")];
}
