import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import { AppText } from "./AppText";
import { ConfirmSheet } from "./ConfirmSheet";

const { common } = strings;

interface LeaveSheetProps {
  onLeave: () => void;
  onStay: () => void;
}

/** Asks before what was typed is lost. */
export function LeaveSheet({ onLeave, onStay }: LeaveSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isDangerous
      title={common.leaveTitle}
      confirmLabel={common.leave}
      onConfirm={onLeave}
      onClose={onStay}
    >
      <AppText>{common.leaveNote}</AppText>
    </ConfirmSheet>
  );
}
