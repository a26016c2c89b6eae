import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { AppText } from "../components/AppText";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { strings } from "../i18n/en";

const words = strings.common;

interface LeaveGuard {
  sheet: ReactElement | null;
  /** Leaves without asking, as after a save. */
  leave: (go: () => void) => void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { dispatch } = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isFree = useRef(false);
  usePreventRemove(hasChanges, ({ data }) =>
    isFree.current ? dispatch(data.action) : setHeld(data.action),
  );
  return {
    sheet: held && (
      <ConfirmSheet
        isDangerous
        title={words.leaveTitle}
        confirmLabel={words.leave}
        onConfirm={() => dispatch(held)}
        onClose={() => setHeld(null)}
      >
        <AppText>{words.leaveNote}</AppText>
      </ConfirmSheet>
    ),
    leave(go) {
      isFree.current = true;
      go();
    },
  };
}
