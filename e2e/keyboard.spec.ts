import { button, choice, expect, field, openApp, PASSWORD, test, text } from "./support";

const MOST_TAB_STOPS = 40;
const FIELDS = [
  { key: "name", label: "Your name", type: "text", required: true },
  { key: "size", label: "Size", type: "choice", required: true, options: ["S", "M", "XL"] },
  { key: "agree", label: "I agree", type: "checkbox", required: true },
];

const heading = (page, name) => page.getByRole("heading", { level: 1, name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name, exact: true }).last();
const hasFocus = (control) => control.evaluate((node) => node === document.activeElement);

/** Presses Tab until `control` has the focus, and checks that this can be seen. */
async function tabTo(page, control) {
  for (let stops = 0; !(await hasFocus(control)); stops++) {
    expect(stops).toBeLessThan(MOST_TAB_STOPS);
    await page.keyboard.press("Tab");
  }
  await expect(control).toBeInViewport();
  await expect(control).toHaveCSS("outline-width", "3px");
}

async function activate(page, control) {
  await tabTo(page, control);
  await page.keyboard.press("Enter");
}

test("a member signs in, reads, and fills in and signs a form with no mouse", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const member = await community.join();
  await admin.publish({ title: "The hall reopens" });
  const form = await admin.addForm({ fields: FIELDS, requiresSignature: true });
  const { keyboard } = page;

  await openApp(page, community);
  await tabTo(page, field(page, "E-mail"));
  await keyboard.type(`${member.user.email}\n`);
  await expect(field(page, "Password")).toBeFocused();
  await keyboard.type(`${PASSWORD}\n`);

  const card = page.getByRole("link", { name: /^The hall reopens/ });
  await activate(page, card);
  await expect(heading(page, "News")).toBeFocused();
  await expect(page).toHaveTitle("News · Sample Nation");
  await activate(page, button(page, "Back"));
  await expect(card).toBeFocused();
  await expect(page).toHaveTitle("Sample Nation");

  await tabTo(page, tab(page, "Feed"));
  await keyboard.press("ArrowRight");
  await keyboard.press("ArrowRight");
  await keyboard.press("Space");
  await expect(tab(page, "Available")).toBeVisible();
  await expect(heading(page, "Forms")).toBeFocused();
  await tabTo(page, tab(page, "Available"));
  await keyboard.press("ArrowLeft");
  await expect(tab(page, "Submitted")).toBeFocused();

  await activate(page, button(page, /^Jacket order/));
  await activate(page, button(page, "Submit"));
  await expect(field(page, "Your name")).toBeFocused();
  await expect(field(page, "Your name")).toHaveAccessibleDescription("This is required.");
  await keyboard.type("Wren");
  await activate(page, button(page, "Submit"));
  await expect(choice(page, "radio", "S")).toBeFocused();
  await keyboard.press("ArrowDown");
  await expect(choice(page, "radio", "M")).toBeChecked();
  await tabTo(page, choice(page, "checkbox", "I agree"));
  await keyboard.press("Space");

  await activate(page, button(page, "Submit"));
  await expect(page.getByRole("dialog", { name: "Sign the form" })).toBeVisible();
  await activate(page, button(page, "Type my name instead"));
  await expect(field(page, "Your full name")).toBeFocused();
  await keyboard.type("Wren Sampleton\n");
  await expect(text(page, "The band office has your form")).toBeVisible();
  await expect(heading(page, "Form")).toBeFocused();
  expect((await member.get(`/forms/${form.id}`)).submission).toMatchObject({
    answers: { name: "Wren", size: "M", agree: true },
    signatureKey: expect.any(String),
  });
});

for (const reducedMotion of ["no-preference", "reduce"]) {
  test(`a sheet holds the focus until Escape gives it back (motion: ${reducedMotion})`, async ({
    page,
    community,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, community, { as: await community.join(), path: "me" });
    await activate(page, button(page, "Edit name"));
    await expect(button(page, "Close")).toBeFocused();
    await page.keyboard.press("Shift+Tab");
    await expect(button(page, "Save")).toBeFocused();
    await page.keyboard.press("Tab");
    await expect(button(page, "Close")).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(button(page, "Edit name")).toBeFocused();
  });
}

test("a sheet does not follow the browser's back button to another screen", async ({
  page,
  community,
}) => {
  await openApp(page, community, { as: await community.join(), path: "feed" });
  await activate(page, tab(page, "Me"));
  await activate(page, button(page, "Edit name"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByRole("main").locator(":focus")).toBeVisible();
});
