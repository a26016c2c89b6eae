import { Linking, type TextProps } from "react-native";
import { strings } from "../i18n/en";
import { showToast } from "../utils/toast";

/** Props that make a piece of text open a web address, an e-mail or a call. */
export const outsideLinkProps = (url: string): TextProps => ({
  role: "link",
  onPress: () =>
    void Linking.openURL(url).catch(() => showToast(strings.feed.linkFailed, { tone: "problem" })),
});
