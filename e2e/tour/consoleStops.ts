import { button, choice, expect, field, text } from "../support";

export const PUBLISHING_STOPS = {
  Console: { path: () => "console", title: "Admin console", shows: "No e-mail is being sent" },
  AlertList: { path: () => "console/alerts", title: "Alerts", shows: "Boil water" },
  AlertEditor: {
    path: () => "console/alerts/new",
    title: "Send an alert",
    async visit({ page, check, sheet }) {
      await button(page, /^Evacuation alert/).click();
      await field(page, "Area (optional)").fill("Lake Road");
      await check("writing");
      await sheet("Review and send", "confirm");
    },
  },
  AlertControl: {
    path: ({ posts }) => `console/alerts/${posts.alert.id}`,
    title: "Manage alert",
    shows: "Addressed to",
    async visit({ sheet }) {
      await sheet("Send an update", "update");
      await sheet("Give the all-clear", "all-clear");
    },
  },
  PostList: { path: () => "console/posts", title: "Posts", shows: "Evacuation order" },
  PostEditor: {
    path: ({ posts }) => `console/post/${posts.event.id}`,
    title: "Edit post",
    async visit({ sheet }) {
      await sheet("Preview", "preview");
      await sheet("Save changes", "publish");
      await sheet("Archive", "archive");
    },
  },
  NoticeComposer: { path: () => "console/notice", title: "Send a notice" },
};

export const OFFICE_STOPS = {
  People: {
    path: () => "console/people",
    title: "People",
    shows: "Ada",
    async visit({ page, check, sheet }) {
      await sheet(/^Ada/, "access");
      await button(page, "Add several to a group").click();
      await choice(page, "checkbox", /^Ada/).click();
      await check("choosing");
      await sheet("Add 1", "add");
    },
  },
  Groups: {
    path: () => "console/groups",
    title: "Groups",
    shows: "Band Members",
    visit: ({ sheet }) => sheet("New group", "new"),
  },
  NationSettings: { path: () => "console/settings", title: "Settings", shows: "Vancouver" },
  FormList: { path: () => "console/forms", title: "Forms", shows: "Housing application" },
  FormBuilder: {
    path: ({ camp }) => `console/form/${camp.id}`,
    title: "Edit form",
    async visit({ sheet }) {
      await sheet("Edit Gear to borrow", "question");
      await sheet("Remove Gear to borrow", "remove");
    },
  },
  Submissions: {
    path: ({ camp }) => `console/forms/${camp.id}/submissions`,
    title: "Youth camp registration",
    shows: "Casey Example",
  },
  SubmissionReview: {
    path: ({ submission }) => `console/submissions/${submission.id}`,
    title: "Submission",
    shows: "Jamie Example",
  },
  SentRequests: { path: () => "console/requests", title: "Authorizations", shows: "Consent for" },
  RequestSender: {
    path: () => "console/requests/new",
    title: "New request",
    async visit({ page, check }) {
      await button(page, /^Choose a person/).click();
      await expect(text(page, "Casey Example")).toBeVisible();
      await check("person");
    },
  },
  TicketDesk: { path: () => "console/tickets", title: "Tickets", shows: "make no sound" },
};
