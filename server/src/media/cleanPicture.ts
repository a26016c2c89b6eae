import { MAX_FILE_BYTES, MAX_IMAGE_PIXELS, takingTurns } from "@tribal-news/contract";
import sharp, { type FailOnOptions, type Metadata, type OutputInfo, type Sharp } from "sharp";
import { isDiskFull } from "../db/faults";
import { cutShort, tooManyPixels } from "./refusals";

export interface PictureFacts {
  width: number;
  height: number;
  placeholder: string;
}

// Each picture is read once, so the cache would only hold memory and open files.
sharp.cache(false);

const inTurn = takingTurns();
const PLACEHOLDER_PIXELS = 12;
const QUALITIES = [86, 70, 50];
/** What some phones and scanners do to a JPEG that is otherwise sound. */
const HARMLESS_FLAW = /Invalid SOS parameters|extraneous bytes before marker|unknown JFIF/;

const isLarge = ({ width, height }: Metadata): boolean => width * height > 8_000_000;

function encode(picture: Sharp, facts: Metadata, quality: number): Sharp {
  if (facts.format === "png")
    return picture.png({ palette: facts.isPalette, effort: facts.isPalette ? 1 : undefined });
  if (facts.format === "webp") return picture.webp({ quality, effort: 2 });
  // Optimising a JPEG holds all of it in memory.
  return picture.jpeg({ quality, optimiseCoding: !isLarge(facts) });
}

/** Turning a picture holds all of it in memory, unless it is read from tiles on disk. */
async function upright(from: string, facts: Metadata, failOn: FailOnOptions): Promise<Sharp> {
  const { orientation = 1 } = facts;
  if (orientation === 1 || !isLarge(facts)) return sharp(from, { failOn, autoOrient: true });
  const tiles = `${from}.tiles`;
  await sharp(from, { failOn })
    .withMetadata({ orientation })
    .tiff({ tile: true, tileWidth: 128, tileHeight: 128, compression: "none" })
    .toFile(tiles);
  return sharp(tiles, { autoOrient: true, sequentialRead: false });
}

async function rewrite(from: string, to: string, failOn: FailOnOptions): Promise<OutputInfo> {
  const facts = await sharp(from, { failOn, limitInputPixels: false }).metadata();
  if (facts.width * facts.height > MAX_IMAGE_PIXELS) throw tooManyPixels();
  const picture = await upright(from, facts, failOn);
  for (let step = 0; ; step++) {
    const written = await encode(picture.clone(), facts, QUALITIES[step]!).toFile(to);
    const isLastTry = facts.format === "png" || step === QUALITIES.length - 1;
    if (written.size <= MAX_FILE_BYTES || isLastTry) return written;
  }
}

/**
 * Writes a picture again at its full resolution: upright, in sRGB, and with no metadata, so no
 * location. Pictures take turns, which bounds the memory that a burst of uploads can use.
 */
export function cleanPicture(from: string, to: string): Promise<PictureFacts> {
  return inTurn(async () => {
    const { width, height } = await rewrite(from, to, "warning")
      .catch((error: Error) => {
        if (HARMLESS_FLAW.test(error.message)) return rewrite(from, to, "error");
        throw error;
      })
      .catch((error: Error) => {
        throw "status" in error || isDiskFull(error) ? error : cutShort("picture");
      });
    const tiny = await sharp(to)
      .resize(PLACEHOLDER_PIXELS, PLACEHOLDER_PIXELS, { fit: "inside" })
      .webp({ quality: 40 })
      .toBuffer();
    return { width, height, placeholder: `data:image/webp;base64,${tiny.toString("base64")}` };
  });
}
