import { rm } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { testCommunity } from "../support";
import { leftOnDisk, noisyPicture, pdf, plainPicture } from "./files";

async function uploaded(picture) {
  const community = await testCommunity();
  const member = await community.join();
  const file = await member.upload(await picture.toBuffer(), "photo");
  const get = (query = "", headers = {}) =>
    member.send("GET", `/media/${file.key}${query}`, undefined, headers);
  return { community, member, file, get };
}

async function pixelAt(bytes, left, top) {
  return [...(await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test.each(["jpeg", "png", "webp"])(
  "a %s taken sideways comes back upright, whole and with no location",
  async (format) => {
    const redLeftEdge = {
      input: await plainPicture(100, 400, "red").png().toBuffer(),
      left: 0,
      top: 0,
    };
    const { file, get } = await uploaded(
      plainPicture(600, 400, "blue")
        .composite([redLeftEdge])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "50/1 40/1 0/1" } })
        .toFormat(format),
    );
    expect([file.width, file.height]).toEqual([400, 600]);
    const [whole, small] = [await get(), await get("?width=160")];
    expect([whole.headers["content-type"], whole.bytes.length]).toEqual([
      `image/${format}`,
      file.size,
    ]);
    for (const [{ bytes }, width, height] of [
      [whole, 400, 600],
      [small, 160, 240],
    ]) {
      const facts = await sharp(bytes).metadata();
      expect([facts.width, facts.height, facts.exif, facts.xmp]).toEqual([
        width,
        height,
        undefined,
        undefined,
      ]);
      expect((await pixelAt(bytes, width / 2, 5))[0]).toBeGreaterThan(200);
    }
  },
);

test.each([
  ["a wide photo", () => noisyPicture(1600, 1200).jpeg({ quality: 95 })],
  ["a tall one at its own size", () => noisyPicture(480, 1440).png()],
  ["one with transparency", () => noisyPicture(480, 720, 4).png()],
])("pure noise at width=480 is under 50 KB: %s", async (_, make) => {
  const { bytes } = await (await uploaded(make())).get("?width=480");
  expect(bytes.length).toBeLessThan(50_000);
  expect((await sharp(bytes).metadata()).width).toBe(480);
});

test("a signature keeps its ink and its clear background at every size", async () => {
  const stroke =
    '<svg width="900" height="300"><path d="M0 150H900" stroke="#000" stroke-width="12"/></svg>';
  const { get } = await uploaded(sharp(Buffer.from(stroke)).png());
  for (const [query, middle] of [
    ["", 150],
    ["?width=480", 80],
  ]) {
    const { bytes } = await get(query);
    expect((await pixelAt(bytes, 100, middle))[3]).toBe(255);
    expect((await pixelAt(bytes, 100, 5))[3]).toBe(0);
  }
});

test("any width gets one of a few fixed ones, and never an enlargement", async () => {
  const { community, get } = await uploaded(plainPicture(1200, 800).jpeg());
  const widthOf = async (width) =>
    (await sharp((await get(`?width=${width}`)).bytes).metadata()).width;
  expect(await Promise.all([1, 161, 479, 480, 481, 99_999].map(widthOf))).toEqual([
    160, 480, 480, 480, 960, 1200,
  ]);
  expect(await leftOnDisk(community)).toHaveLength(5);
  for (const width of ["0", "-3", "wide", "1.5"])
    expect((await get(`?width=${width}`)).status).toBe(422);
});

test("smaller copies are made again when their folder is lost", async () => {
  const { community, get } = await uploaded(plainPicture().jpeg());
  const before = await get("?width=480");
  await rm(join(community.dataDir, "cache"), { recursive: true });
  expect((await get("?width=480")).bytes).toEqual(before.bytes);
  expect((await get("?width=480", { "if-none-match": before.headers.etag })).status).toBe(304);
});

test("a PDF has no smaller copy, so a width changes nothing", async () => {
  const member = await (await testCommunity()).join();
  const { key } = await member.upload(pdf(), "a.pdf");
  expect((await member.send("GET", `/media/${key}?width=480`)).bytes).toEqual(pdf());
});

test("a post tells each picture's shape and a tiny stand-in before it loads", async () => {
  const admin = await (await testCommunity()).join({ role: "admin" });
  const { key } = await admin.upload(await noisyPicture(900, 600).jpeg().toBuffer(), "a.jpg");
  const [picture] = (await admin.publish({ imageKeys: [key] })).images;
  expect(picture).toMatchObject({ key, width: 900, height: 600 });
  expect(picture.placeholder).toMatch(/^data:image\/webp;base64,.{20,300}$/);
});

test("a large photo, which is turned on disk, comes back upright and with no location too", async () => {
  const redLeftEdge = {
    input: await plainPicture(500, 3000, "red").png().toBuffer(),
    left: 0,
    top: 0,
  };
  const { get } = await uploaded(
    plainPicture(4000, 3000, "blue")
      .composite([redLeftEdge])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N" } })
      .jpeg(),
  );
  const { bytes } = await get();
  const { width, height, exif } = await sharp(bytes).metadata();
  expect([width, height, exif]).toEqual([3000, 4000, undefined]);
  expect((await pixelAt(bytes, 1500, 5))[0]).toBeGreaterThan(200);
});
