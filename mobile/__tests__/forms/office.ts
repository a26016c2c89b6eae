import { goTo, openApp, screen, startOffice } from "../support/app";

export const NAME = { key: "name", label: "Your name", type: "text", required: true };
export const SIZE = { key: "size", label: "Size", type: "choice", options: ["M", "XL"] };

/** A community with one form. `fill` opens the app as its member, on that form. */
export async function officeWith(changes = {}) {
  const { standIn, admin } = await startOffice();
  const member = await standIn.join({ name: "Wren Sampleton" });
  const { id } = await admin.addForm({ fields: [NAME, SIZE], ...changes });
  const path = `/forms/${id}`;
  async function fill() {
    await openApp({ as: member });
    await goTo("FormFill", { id });
    await screen.findByText("Jacket order");
  }
  return { standIn, admin, member, id, path, fill, onServer: () => member.get(path) };
}
