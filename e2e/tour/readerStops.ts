import { button, choice, expect, field, openTab, PASSWORD, text } from "../support";

const openPost = (page, { id }) => page.goto(new URL(`/app/posts/${id}`, page.url()).href);

export const NEWCOMER_STOPS = {
  SignIn: { path: () => "sign-in", title: "Sample Nation", shows: "Evacuation order" },
  Register: {
    path: () => "register",
    title: "Create an account",
    async visit({ page, check }) {
      await button(page, "Send my code").click();
      await expect(field(page, "Name")).toBeFocused();
      await check("errors");
    },
  },
  Verify: { path: () => "verify", title: "Check your e-mail" },
  ForgotPassword: {
    path: () => "forgot-password",
    title: "Reset your password",
    async visit({ page, check }) {
      await field(page, "E-mail").fill("member@example.org");
      await button(page, "Send my code").click();
      await field(page, "New password").fill(PASSWORD);
      await check("code");
    },
  },
  Setup: {
    path: () => "setup?token=sample",
    title: "Set up",
    visit: ({ sheet }) => sheet(/^Time zone/, "time-zone"),
  },
};

export const READER_STOPS = {
  Feed: {
    path: () => "feed",
    title: "Sample Nation",
    shows: "Housing applications are open",
    async visit({ page, check }) {
      await openTab(page, "Events");
      await openTab(page, "Upcoming");
      await expect(text(page, "Elders’ lunch")).toBeVisible();
      await check("upcoming");
    },
  },
  PostDetail: {
    path: ({ posts }) => `posts/${posts.alert.id}`,
    title: "Alert",
    async visit({ page, check, reach, sheet, world }) {
      await reach(text(page, /^Leave now by the south bridge/).first());
      await reach(button(page, /^Call the band office/));
      for (const kind of ["event", "job", "document", "photos"]) {
        await openPost(page, world.posts[kind]);
        await expect(page.getByRole("heading", { name: world.posts[kind].title })).toBeVisible();
        await check(kind);
      }
      await sheet(/^Enlarge photo/, "viewer");
    },
  },
  Favourites: { path: () => "favourites", title: "Favourites", shows: "Community health nurse" },
  Inbox: { path: () => "inbox", title: "Inbox", shows: "Unread" },
  Me: {
    path: () => "me",
    title: "Me",
    async visit({ sheet }) {
      await sheet("Edit name", "name");
      await sheet("Sign out", "sign-out");
      await sheet("Delete account", "delete");
    },
  },
};

export const PAPERWORK_STOPS = {
  FormFill: {
    path: ({ housing }) => `forms/${housing.id}`,
    title: "Form",
    shows: "Housing application",
    async visit({ page, check, reach, sheet }) {
      await reach(button(page, "Submit"));
      await button(page, "Submit").click();
      await expect(text(page, "This is required.").first()).toBeInViewport({ ratio: 1 });
      await check("errors");
      await field(page, "Full name").fill("Robin Sample");
      await field(page, "People in your household").fill("4");
      await choice(page, "radio", "Two bedrooms").click();
      await sheet("Discard draft", "discard");
      await button(page, "Submit").click();
      await expect(field(page, "Signature pad")).toBeVisible();
      await check("pad");
      await reach(button(page, "Accept"));
      await button(page, "Type my name instead").click();
      await field(page, "Your full name").fill("Robin Sample");
      await check("pad-typed");
      await button(page, "Accept").click();
      await expect(text(page, "The band office has your form")).toBeVisible();
      await check("receipt");
      await button(page, "Edit answers").click();
      await check("submitted");
      await sheet(/^Version 1/, "version");
    },
  },
  Forms: {
    path: () => "forms",
    title: "Forms",
    async visit({ page, check }) {
      await openTab(page, "Submitted");
      await expect(text(page, "Youth camp registration")).toBeVisible();
      await check("submitted");
    },
  },
  Authorizations: { path: () => "authorizations", title: "Authorizations", shows: "Consent for" },
  Authorization: {
    path: ({ request }) => `authorizations/${request.id}`,
    title: "Authorization",
    shows: "Consent.pdf",
    async visit({ page, check, sheet }) {
      await sheet("Authorize", "authorize");
      await sheet("Reject", "reject");
      await button(page, "Correct").click();
      await field(page, "What should be corrected").fill("The house is 21 Cedar Loop, not 12.");
      await button(page, "Send correction").click();
      await expect(text(page, /An answer is final/)).toBeVisible();
      await check("answered");
    },
  },
  Support: { path: () => "support", title: "Support", shows: "Notifications make no sound" },
  NewTicket: {
    path: () => "support/new",
    title: "New ticket",
    async visit({ page, sheet }) {
      await field(page, "Subject").fill("A question");
      await sheet("Back", "leave");
      await field(page, "Subject").clear();
    },
  },
  Ticket: {
    path: ({ ticket }) => `support/${ticket.id}`,
    title: "Ticket",
    visit: ({ page }) => expect(text(page, "No, calls ring as usual.")).toBeInViewport(),
  },
};
