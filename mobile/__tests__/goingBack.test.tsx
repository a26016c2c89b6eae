import { act } from "@testing-library/react-native";
import { http } from "../src/api/http";
import { navigator } from "../src/navigations/routes";
import {
  findButton,
  goTo,
  openApp,
  press,
  pressWhenReady,
  screen,
  sees,
  startOffice,
  type,
  waitFor,
} from "./support/app";
import { PDF } from "./support/files";

const goBack = () => act(async () => navigator.goBack());
const openScreen = () => navigator.getCurrentRoute().name;

/** Keeps the app's writes to `path` on their way until the function returned is called. */
function holdWrites(path) {
  const { post } = http;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = jest.spyOn(http, "post").mockImplementation(async (...call) => {
    if (call[0] === path) await released;
    return post(...call);
  });
  return () => {
    spy.mockRestore();
    release();
  };
}

test("a post that is published after its writer went back no longer shows as unsent", async () => {
  const { admin } = await startOffice();
  await openApp({ as: admin });
  await goTo("PostList");
  await press("New post");
  await type("Title", "Fish camp");
  await press("Everyone", "radio");
  await press("Publish");
  const release = holdWrites("/admin/posts");
  await press("Publish now");
  await goBack();
  await sees("Not sent yet");
  await sees("No posts here");
  release();
  await findButton(/Fish camp, Published, /);
  await waitFor(() => expect(screen.queryByText("Not sent yet")).not.toBeOnTheScreen());
});

test("someone who left while a ticket was being sent stays where they went", async () => {
  const { standIn } = await startOffice();
  await openApp({ as: await standIn.join() });
  await goTo("NewTicket");
  await type("Subject", "No sound");
  await type("Message", "Alerts are silent.");
  const release = holdWrites("/tickets");
  await press("Send ticket");
  await goBack();
  await press("Leave");
  release();
  await sees(/^Ticket sent/);
  expect(openScreen()).toBe("Feed");
});

test("so does someone who left while a notice was being sent", async () => {
  const { admin } = await startOffice();
  await openApp({ as: admin });
  await goTo("NoticeComposer");
  await type("Title", "Office closed");
  await type("Message", "Back on Monday.");
  await press("Everyone", "radio");
  await press("Review and send");
  const release = holdWrites("/admin/notifications");
  await pressWhenReady("Send notice now");
  await goBack();
  release();
  await sees("Notice sent");
  expect(openScreen()).toBe("Feed");
});

test("going back asks before it drops a correction", async () => {
  const { standIn, admin } = await startOffice();
  const member = await standIn.join();
  const { id } = await admin.post("/admin/requests", {
    title: "Housing agreement",
    documentKey: (await admin.upload(PDF, "Lease.pdf")).key,
    recipientUserId: member.user.id,
    internal: false,
  });
  await openApp({ as: member });
  await goTo("Authorization", { id });
  await press("Correct");
  await type("What should be corrected", "Lot 12");
  await press("Cancel");
  await goBack();
  await sees("Leave without saving?");
  expect(openScreen()).toBe("Authorization");
});
