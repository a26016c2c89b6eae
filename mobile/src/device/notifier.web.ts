import type { Notifier } from "./notifier.types";

const nothing = async (): Promise<void> => {};

/** A closed page cannot check for news, and an open one shows it itself. */
export const notifier: Notifier = {
  prepare: nothing,
  alertReach: async () => "unsupported",
  show: nothing,
  dismiss: nothing,
  dismissAll: nothing,
  onTap: () => () => {},
  defineBackgroundCheck: () => {},
  scheduleBackgroundCheck: nothing,
};
