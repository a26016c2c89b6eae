import { create } from "zustand";
import { strings } from "../i18n/en";
import { showToast } from "../utils/toast";

export const useErrorSearch = create(() => ({ isOpen: false }));

/** True for one caller in each search. Effects run down the page, so that is the first field. */
export function claimErrorSearch(): boolean {
  const { isOpen } = useErrorSearch.getState();
  if (isOpen) useErrorSearch.setState({ isOpen: false });
  return isOpen;
}

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Takes the person to the first field that shows an error, or says so if none does. */
export async function showFirstError(): Promise<void> {
  // A form hands out its errors only after it has reported them.
  await nextTurn();
  useErrorSearch.setState({ isOpen: true });
  await nextTurn();
  if (claimErrorSearch()) showToast(strings.common.checkFields);
}
