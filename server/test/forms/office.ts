import { pdf, plainPicture } from "../media/files";
import { testConsole } from "../support";

export const NAME = { key: "name", label: "Name", type: "text", required: true, maxLength: 40 };
export const SIZE = { key: "size", label: "Size", type: "choice", options: ["M", "XL"] };
export const PROOF = { key: "proof", label: "Proof", type: "file", required: false };

/** A community with an administrator and a member. */
export async function testOffice() {
  const community = await testConsole();
  const { admin } = community;
  const member = await community.join({ name: "Wren Sampleton" });
  const addForm = (changes = {}) => admin.addForm({ fields: [NAME, SIZE, PROOF], ...changes });
  const addRequest = async (changes = {}) =>
    admin.post("/admin/requests", {
      title: "Housing agreement",
      documentKey: await uploadPdf(admin),
      recipientUserId: member.user.id,
      internal: false,
      ...changes,
    });
  return { ...community, member, addForm, addRequest };
}

export const uploadPdf = async (person) => (await person.upload(pdf(), "paper.pdf")).key;
export const uploadPng = async (person) =>
  (await person.upload(await plainPicture(60, 20).png().toBuffer(), "mark.png")).key;

/** The status that each person gets for a path. */
export const statusesFor = (path, people) =>
  Promise.all(people.map(async (person) => (await person.send("GET", path)).status));
