import { plainPicture } from "../../server/test/media/files";
import { joinDemo } from "../support/demo";

/** The demo community, with what it lacks for the tour, and the records that the tour opens. */
export async function buildWorld(community) {
  const people = await joinDemo(community);
  const { admin, member, staff, support } = people;
  await community.join({
    name: "Ada Tłı̨chǫ Sampleton-Exampleworth",
    email: "ada.with.a.very.long.address@example.org",
  });

  const found = async (words) => (await member.get(`/feed?q=${words}`)).items[0];
  const posts = {
    alert: (await member.get("/feed")).alerts[0],
    event: await found("general+band+meeting"),
    job: await found("health+nurse"),
    document: await found("council+meeting+minutes"),
    photos: await found("hatchery+best"),
  };
  for (const { id } of [posts.event, posts.job]) await member.put(`/posts/${id}/like`);

  const forms = (await member.get("/forms")).items;
  const [housing, camp] = [/Housing/, /camp/].map((name) => forms.find((f) => name.test(f.title)));
  const receipt = { key: "card", label: "Status card", type: "file", required: false };
  await admin.patch(`/admin/forms/${camp.id}`, { fields: [...camp.fields, receipt] });
  const answers = { name: "Jamie Example", born: "2015-07-31", gear: ["Boots", "Rain jacket"] };
  await member.post(`/forms/${camp.id}/submit`, { answers });
  const submission = await staff.post(`/forms/${camp.id}/submit`, { answers });

  const screenshot = await member.upload(await plainPicture(390, 844).png().toBuffer(), "me.png");
  const ticket = await member.post("/tickets", {
    subject: "Notifications make no sound",
    text: "My phone has been silent since Monday. This is what I see.",
    attachmentKey: screenshot.key,
  });
  await support.post(`/tickets/${ticket.id}/messages`, { text: "Is the phone set to silent?" });
  await member.post(`/tickets/${ticket.id}/messages`, { text: "No, calls ring as usual." });

  const [request] = (await member.get("/requests")).items;
  return { people, posts, housing, camp, submission, ticket, request };
}
