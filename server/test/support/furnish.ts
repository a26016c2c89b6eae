import { randomUUID } from "node:crypto";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { jpeg, pdf } from "../media/files";
import { PASSWORD } from "./client";

/** Puts a row in every table, through the routes. Returns a caller for each role, and what was made. */
export async function furnish(community) {
  const { guest, join, app } = community;
  const person = (role, more) => join({ role, email: `${role}@example.org`, ...more });
  const admin = await person("admin");
  const member = await person("member", {
    name: "Wren Tłı̨chǫ ᐊᐱᐦ",
    groupIds: [BUILT_IN_GROUPS.band],
  });
  const [staff, support] = [await person("staff"), await person("support")];

  const photo = await admin.upload(await jpeg(), "river.jpg");
  const paper = await admin.upload(pdf(), "Tk’emlúps.pdf");
  const group = await admin.post("/admin/groups", { name: "Elders" });
  const post = await admin.publish({
    title: "Stó:lō q̓ feast",
    body: 'Line one\nLine "two" \\ 🐟',
    category: "event",
    eventStart: "2199-07-10T22:00:00Z",
    imageKeys: [photo.key],
    notify: true,
  });
  const staffPost = await admin.publish({
    title: "Payroll",
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  const alert = await admin.publish({
    kind: "alert",
    title: "Boil water",
    alert: { severity: "advisory", instructions: "Boil for one minute." },
  });
  const { alert: state } = await admin.post(`/admin/posts/${alert.id}/alert-updates`, {
    text: "Still on.",
  });
  const form = await admin.post("/admin/forms", {
    title: "Jacket order",
    fields: [
      { key: "name", label: "Name", type: "text", required: true },
      { key: "count", label: "How many", type: "number" },
      { key: "day", label: "Needed by", type: "date" },
      { key: "colours", label: "Colours", type: "multichoice", options: ["Red", "Blue"] },
      { key: "proof", label: "Proof", type: "file" },
    ],
    requiresSignature: false,
    audienceGroupIds: [],
    open: true,
  });
  const submission = await member.post(`/forms/${form.id}/submit`, { answers: { name: "Wren" } });
  await staff.put(`/forms/${form.id}/draft`, { answers: { name: "Half" }, baseRevision: 0 });
  const request = await admin.post("/admin/requests", {
    title: "Housing agreement",
    documentKey: paper.key,
    recipientUserId: member.user.id,
    internal: false,
  });
  const question = { subject: "Help", text: "The app is slow." };
  const ticket = await member.post("/tickets", question, { "idempotency-key": randomUUID() });
  await member.put(`/posts/${post.id}/like`);
  await member.put("/me/push-tokens/sample-token");
  const [notification] = (await member.get("/notifications")).items;
  await member.post(`/notifications/${notification.id}/read`);
  await staff.post("/notifications/read-all", {
    throughId: (await staff.get("/notifications")).items[0].id,
  });
  await guest.post("/auth/register", { name: "New", email: "new@example.org", password: PASSWORD });
  await app.jobs.runAll();

  return {
    callers: { guest, member, staff, support, admin },
    ids: {
      user: member.user.id,
      group: group.id,
      post: post.id,
      staffPost: staffPost.id,
      alert: alert.id,
      alertUpdate: state.updates[0].id,
      photo: photo.key,
      paper: paper.key,
      form: form.id,
      submission: submission.id,
      request: request.id,
      ticket: ticket.id,
      notification: notification.id,
    },
  };
}
