import { Buffer } from "node:buffer";
import { held, saved } from "expo-image-manipulator";
import { useState } from "react";
import { FileField } from "../../src/components/FileField";
import { PhotosField } from "../../src/components/PhotosField";
import { findButton, press, screen, startStandIn, type, waitFor } from "../support/app";
import { PDF, willPickFile, willPickPhotos } from "../support/files";
import { filesOnPhone, mount } from "./support";

async function fieldOf(Field, empty, props = {}) {
  const standIn = await startStandIn();
  const member = await standIn.join();
  const onChange = jest.fn();
  function Holder() {
    const [value, setValue] = useState(empty);
    return (
      <Field
        label="Proof"
        value={value}
        onChange={(next) => (onChange(next), setValue(next))}
        {...props}
      />
    );
  }
  saved.length = 0;
  await mount(<Holder />, { as: member });
  return { standIn, member, value: () => onChange.mock.lastCall?.[0] };
}

test("a picked PDF is sent at once, leaves no copy on the phone, and can be removed", async () => {
  const { member, value } = await fieldOf(FileField, null, { accepts: "document" });
  willPickFile({ name: "Tk’emlúps ᐊᐱᐦ.pdf" });
  await press("Choose a file: Proof");
  expect(await screen.findByText("Tk’emlúps ᐊᐱᐦ.pdf")).toBeOnTheScreen();
  expect((await member.send("GET", `/media/${value()}`)).bytes).toEqual(PDF);
  expect(filesOnPhone()).toEqual([]);
  await press("Remove: Proof");
  expect(value()).toBeNull();
});

test.each([
  ["any", { format: "jpeg", width: 2048, height: 1536 }],
  ["document", { format: "jpeg", width: 4000, height: 3000 }],
])("a HEIC photo for a field that takes %s becomes %j", async (accepts, expected) => {
  await fieldOf(FileField, null, { accepts });
  willPickPhotos({ name: "IMG_7.HEIC", mimeType: "image/heic" });
  await press("Choose a photo: Proof");
  expect(await screen.findByText("IMG_7.jpg")).toBeOnTheScreen();
  expect(saved).toEqual([expected]);
  expect(held.size).toBe(0);
});

test.each([
  [{ size: 20 * 1024 * 1024 + 1 }, "This file is 20.1 MB. The limit is 20 MB."],
  [{ bytes: PDF.subarray(0, 30) }, "This PDF is cut short"],
  [{ bytes: Buffer.from("Dear Council,") }, "This type of file cannot be sent"],
  [{ bytes: Buffer.alloc(0), mimeType: "image/heic" }, "This photo could not be read"],
])("a file that cannot be sent is told why: %#", async (file, cause) => {
  const { value } = await fieldOf(FileField, null, { accepts: "any" });
  willPickFile(file);
  await press("Choose a file: Proof");
  expect(await screen.findByText(cause, { exact: false })).toBeOnTheScreen();
  expect([value(), filesOnPhone()]).toEqual([undefined, []]);
});

test("an upload whose reply is lost is tried again without picking again", async () => {
  const { standIn } = await fieldOf(FileField, null, { accepts: "any" });
  await standIn.fail({ kind: "lostReply", path: "/media", times: 1 });
  willPickFile();
  await press("Choose a file: Proof");
  await screen.findByText(/Check your signal/);
  await press("Try again");
  expect(await screen.findByText("Notice.pdf")).toBeOnTheScreen();
});

test("an upload can be cancelled", async () => {
  const { standIn, value } = await fieldOf(FileField, null, { accepts: "any" });
  await standIn.fail({ kind: "timeout", path: "/media" });
  willPickFile();
  await press("Choose a file: Proof");
  await press("Cancel: Sending");
  await findButton("Choose a file: Proof");
  expect([value(), screen.queryByRole("alert")]).toEqual([undefined, null]);
});

test("one bad photo among several loses none of the others, which can be described and ordered", async () => {
  const { value } = await fieldOf(PhotosField, []);
  willPickPhotos({}, { name: "broken.jpg", bytes: Buffer.from("no picture") }, { size: 4_000_000 });
  await press("Add photos");
  await screen.findByText(/^broken.jpg: /);
  await waitFor(() => expect(value()).toHaveLength(2));
  expect(saved).toHaveLength(1);
  await type("Describe photo 2 of 2", "Canoes on the beach");
  await press("Move up: Photo 2 of 2");
  expect(value().map(({ alt }) => alt)).toEqual(["Canoes on the beach", ""]);
});
