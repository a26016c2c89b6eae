import { Buffer } from "node:buffer";
import { inZone } from "@tribal-news/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { testConsole } from "../support";

const nation = { name: "Cedar Lake Nation", timeZone: "America/Halifax" };

async function start() {
  const { guest, admin } = await testConsole();
  return {
    guest,
    admin,
    save: (fields) => admin.send("PUT", "/admin/community", { ...nation, ...fields }),
  };
}

test("the phone is taken as people write it, kept when left out, and removed when blank", async () => {
  const { save, guest } = await start();
  for (const phone of ["1-800-555-0100", "+1 (250) 555–0100 ext. 12", "250.555.0100"])
    expect((await save({ phone })).body.phone).toBe(phone);
  expect((await save({ phone: "ask at the office" })).body.fields).toHaveProperty("phone");
  await save({});
  expect(await guest.get("/community")).toMatchObject({ ...nation, phone: "250.555.0100" });
  expect((await save({ phone: " " })).body.phone).toBeNull();
});

test("the logo is a picture, public for as long as it is the logo", async () => {
  const { save, guest, admin } = await start();
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "navy" } });
  const { key } = await admin.upload(await picture.png().toBuffer(), "logo.png");
  const pdf = await admin.upload(Buffer.from("%PDF-1.4\n%%EOF\n"), "logo.pdf");
  const logoStatus = async () => (await guest.send("GET", `/media/${key}`)).status;

  expect((await save({ logoKey: pdf.key })).body.fields).toHaveProperty("logoKey");
  expect([(await guest.get("/community")).name, await logoStatus()]).toEqual([
    "Sample Nation",
    404,
  ]);
  await save({ logoKey: key });
  expect([(await save({})).body.logoKey, await logoStatus()]).toEqual([key, 200]);
  await save({ logoKey: null });
  expect(await logoStatus()).toBe(404);
});

test("zones are listed with Canada's first, and their rules come from the server", async () => {
  const { guest } = await start();
  const { items } = await guest.get("/time-zones");
  expect(items.indexOf("America/Winnipeg")).toBeLessThan(items.indexOf("America/Phoenix"));
  const zone = await guest.get("/time-zones/rules?name=America/Vancouver");
  expect(inZone("2027-01-15T01:00:00Z", zone).format("MMMM D, h:mm a")).toBe("January 14, 6:00 pm");
  expect((await guest.send("GET", "/time-zones/rules?name=constructor")).status).toBe(404);
});

test("the console learns that no mail is being sent", async () => {
  const { admin } = await start();
  expect((await admin.get("/admin/status")).mailDelivers).toBe(false);
});
