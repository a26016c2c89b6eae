import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, type RefObject, use, useEffect } from "react";
import type { View } from "react-native";
import { focusField } from "../device/focus";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { claimErrorSearch, useErrorSearch } from "../store/firstError";
import { AppText } from "./AppText";
import { RevealContext } from "./ScrollPage";

interface FieldErrorProps {
  message: string;
  label?: string;
  frame: RefObject<View | null>;
}

/** Read out as it appears. After a failed submit, the first on the page brings its field into view. */
export function FieldError({ message, label, frame }: FieldErrorProps): ReactElement {
  const screen = use(NavigationContext);
  const reveal = use(RevealContext);
  const isSought = useErrorSearch((search) => search.isOpen);
  useAnnouncement(label ? `${label}: ${message}` : message);
  useEffect(() => {
    if (!isSought || !frame.current || screen?.isFocused() === false || !claimErrorSearch()) return;
    focusField(frame.current);
    reveal?.(frame.current, "end");
  }, [isSought, frame, screen, reveal]);
  return (
    <AppText role="alert" aria-live="polite" variant="smallStrong" tone="emergency">
      {message}
    </AppText>
  );
}
