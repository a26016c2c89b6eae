import { request } from "node:http";
import { MAX_FILE_BYTES } from "@tribal-news/contract";
import { parse } from "content-disposition";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { fileNameFor } from "../../src/media/fileName";
import { testCommunity } from "../support";
import { jpeg, leftOnDisk, noise, noisyPicture, pdf, plainPicture } from "./files";

async function uploader() {
  const community = await testCommunity();
  return { community, member: await community.join() };
}

function sendForm({ url }, { session }, form) {
  const headers = { authorization: `Bearer ${session.accessToken}` };
  return fetch(`${url}/media`, { method: "POST", headers, body: form });
}

test("a PDF of exactly 20 MB comes back byte for byte", async () => {
  const { member } = await uploader();
  const bytes = pdf(MAX_FILE_BYTES);
  const file = await member.upload(bytes, "Budget.pdf");
  expect(file).toEqual({
    key: file.key,
    mime: "application/pdf",
    name: "Budget.pdf",
    size: MAX_FILE_BYTES,
  });
  expect(await member.get(`/media/${file.key}/about`)).toEqual(file);
  const reply = await member.send("GET", `/media/${file.key}`, undefined, {
    "accept-encoding": "gzip, br",
  });
  expect(reply.headers["content-type"]).toBe("application/pdf");
  expect(reply.bytes.equals(bytes)).toBe(true);
});

test("a download can be taken up from where it stopped", async () => {
  const { member } = await uploader();
  const bytes = pdf();
  const { key } = await member.upload(bytes, "a.pdf");
  const rest = await member.send("GET", `/media/${key}`, undefined, { range: "bytes=1500-" });
  expect([rest.status, rest.headers["content-range"]]).toEqual([206, "bytes 1500-1999/2000"]);
  expect(rest.bytes).toEqual(bytes.subarray(1500));
  const beyond = await member.send("GET", `/media/${key}`, undefined, { range: "bytes=9000-" });
  expect(beyond.status).toBe(416);
});

describe("names", () => {
  test("a name in a Nation's own letters downloads intact", async () => {
    const { member } = await uploader();
    for (const name of ["Tk’emlúps ᐊᐱᐦ.pdf", "Procès-verbal 50%20.PDF", "q̓ʷa; b=c.pdf"]) {
      const file = await member.upload(pdf(), name);
      const { headers } = await member.send("GET", `/media/${file.key}`);
      expect([file.name, parse(headers["content-disposition"]).parameters.filename]).toEqual([
        name,
        name,
      ]);
    }
  });

  test("the name field wins over the part's own name", async () => {
    const { community, member } = await uploader();
    const form = new FormData();
    form.append("file", new Blob([pdf()]), "upload");
    form.append("name", 'The "final" plan 2026/27.pdf');
    expect((await (await sendForm(community, member, form)).json()).name).toBe(
      'The "final" plan 2026-27.pdf',
    );
  });

  test("the type comes from the bytes, and the name is made to match", async () => {
    const { member } = await uploader();
    expect(await member.upload(await jpeg(), "IMG_1.HEIC")).toMatchObject({
      mime: "image/jpeg",
      name: "IMG_1.jpg",
    });
    expect(await member.upload(pdf(), "page.html")).toMatchObject({
      mime: "application/pdf",
      name: "page.html.pdf",
    });
  });

  test("any name becomes one that a phone can save under, and then stays as it is", () => {
    const names = fc.string({ unit: "binary", maxLength: 300, size: "max" });
    fc.assert(
      fc.property(fc.oneof(names, fc.string()), (sent) => {
        const name = fileNameFor(sent, "application/pdf");
        expect(name).toMatch(/^[^/\\\p{Cc}]+\.pdf$/iu);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(fileNameFor(name, "application/pdf")).toBe(name);
      }),
      { seed: 18 },
    );
  });
});

describe("refusals", () => {
  const heic = Buffer.concat([Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), noise(500)]);
  const half = (bytes) => bytes.subarray(0, bytes.length / 2);
  const picture = (format) => noisyPicture(300, 200).toFormat(format).toBuffer();
  const savedForWeb = Buffer.concat([pdf(200), pdf(300_000).subarray(9)]);

  test.each([
    ["one byte over 20 MB", () => pdf(MAX_FILE_BYTES + 1), 413, /20 MB/],
    ["far over 20 MB", () => pdf(2 * MAX_FILE_BYTES), 413, /20 MB/],
    [
      "over 100 megapixels",
      () => plainPicture(10_001, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      /100 megapixels/,
    ],
    ["HEIC", () => heic, 415, /HEIC/],
    ["a web page", () => Buffer.from("<html><script>1</script></html>"), 415, /PDF, JPEG/],
    ["SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /PDF, JPEG/],
    ["GIF", () => picture("gif"), 415, /PDF, JPEG/],
    ["an empty file", () => Buffer.alloc(0), 422, /empty/],
    ["half a PDF", () => half(pdf()), 422, /PDF is cut short/],
    ["half a PDF saved for the web", () => half(savedForWeb), 422, /PDF is cut short/],
    ["half a JPEG", async () => half(await picture("jpeg")), 422, /picture is cut short/],
    ["half a PNG", async () => half(await picture("png")), 422, /picture is cut short/],
    ["half a WebP", async () => half(await picture("webp")), 422, /picture is cut short/],
    [
      "a JPEG with a hole",
      async () => (await picture("jpeg")).fill(0xff, 9000, 20_000),
      422,
      /damaged/,
    ],
    ["a PNG's first bytes", async () => (await picture("png")).subarray(0, 10), 415, /PDF, JPEG/],
  ])("%s is refused with its cause and leaves nothing", async (_, make, status, cause) => {
    const { community, member } = await uploader();
    const reply = await member.sendFile(await make(), "file.jpg");
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(cause)]);
    expect(await leftOnDisk(community)).toEqual([]);
    expect((await member.sendFile(pdf(), "next.pdf")).status).toBe(200);
  });

  test("a scanner's padding after a PDF, or inside a JPEG's header, is no fault", async () => {
    const { member } = await uploader();
    const padded = Buffer.concat([pdf(), Buffer.alloc(200_000)]);
    expect((await member.upload(padded, "scan.pdf")).size).toBe(padded.length);
    const photo = await jpeg();
    const at = photo.indexOf(Buffer.from([0xff, 0xda]));
    const loose = Buffer.concat([photo.subarray(0, at), Buffer.alloc(3), photo.subarray(at)]);
    expect((await member.upload(loose, "scan.jpg")).mime).toBe("image/jpeg");
  });

  test("anything but one file in the field `file` is refused", async () => {
    const { community, member } = await uploader();
    const formOf = (...fields) => {
      const form = new FormData();
      for (const field of fields) form.append(field, new Blob([pdf()]), "a.pdf");
      return form;
    };
    for (const form of [formOf(), formOf("photo"), formOf("file", "file")]) {
      expect((await sendForm(community, member, form)).status).toBe(422);
    }
    expect((await member.send("POST", "/media", { file: "a" })).status).toBe(422);
    const noBoundary = { "content-type": "multipart/form-data" };
    expect((await member.send("POST", "/media", pdf(), noBoundary)).status).toBe(422);
    expect((await community.guest.sendFile(pdf(), "a.pdf")).status).toBe(401);
    expect(await leftOnDisk(community)).toEqual([]);
  });

  const head = Buffer.from(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
  );
  const multipart = { "content-type": "multipart/form-data; boundary=b" };

  test("a body that ends before its last boundary is refused", async () => {
    const { community, member } = await uploader();
    const reply = await member.send("POST", "/media", Buffer.concat([head, pdf()]), multipart);
    expect([reply.status, reply.body.message]).toEqual([422, expect.stringMatching(/cut short/)]);
    expect(await leftOnDisk(community)).toEqual([]);
  });

  test("a connection that drops in mid-upload leaves nothing", async () => {
    const { community, member } = await uploader();
    const headers = { ...multipart, authorization: `Bearer ${member.session.accessToken}` };
    const upload = request(`${community.url}/media`, { method: "POST", headers }).on(
      "error",
      () => {},
    );
    upload.write(Buffer.concat([head, pdf(500_000)]));
    await vi.waitFor(async () => expect(await leftOnDisk(community)).toHaveLength(1), 10_000);
    upload.destroy();
    await vi.waitFor(async () => expect(await leftOnDisk(community)).toEqual([]), 10_000);
  });
});

test("an upload that is repeated with its Idempotency-Key is stored once", async () => {
  const { community, member } = await uploader();
  const send = (bytes) => member.sendFile(bytes, "a.pdf", { "idempotency-key": "once" });
  const [first, second] = await Promise.all([send(pdf()), send(pdf())]);
  expect(second.body).toEqual(first.body);
  expect((await send(pdf(3000))).status).toBe(409);
  expect(await leftOnDisk(community)).toEqual([`media/${first.body.key}`]);
});

test("an account cannot store more than its quota, and others are not held up", async () => {
  const { community, member } = await uploader();
  const { key } = await member.upload(pdf(), "a.pdf");
  const size = 500 * 1024 * 1024 - 2000;
  await community.store.db.updateTable("media").set({ size }).where("key", "=", key).execute();
  const refused = await member.sendFile(pdf(2001), "b.pdf");
  expect([refused.status, refused.body.message]).toEqual([413, expect.stringMatching(/500 MB/)]);
  expect(await leftOnDisk(community)).toEqual([`media/${key}`]);
  expect((await member.sendFile(pdf(2000), "b.pdf")).status).toBe(200);
  expect((await (await community.join()).sendFile(pdf(), "c.pdf")).status).toBe(200);
});
