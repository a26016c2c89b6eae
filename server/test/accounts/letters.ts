import { expect, vi } from "vitest";

/** Runs `ask`, and gives the code in the subject of the letter that it leads to. */
export async function codeFrom(community, ask) {
  const earlier = (await community.mail()).map(({ subject }) => subject);
  await ask();
  return vi.waitFor(async () => {
    const letter = (await community.mail()).find(({ subject }) => !earlier.includes(subject));
    expect(letter?.subject).toMatch(/\d{6}/);
    return /\d{6}/.exec(letter.subject)[0];
  }, 5000);
}

export const otherThan = (code) => (code === "000000" ? "000001" : "000000");
