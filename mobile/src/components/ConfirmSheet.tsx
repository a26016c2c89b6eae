import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";

interface ConfirmSheetProps extends Omit<BottomSheetProps, "footer"> {
  confirmLabel: string;
  onConfirm: () => void;
  isDangerous?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  isDangerous,
  busy,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheet}
      footer={
        <ButtonRow>
          <Button look="outlined" label={strings.common.cancel} onPress={sheet.onClose} />
          <Button
            look={isDangerous ? "danger" : "filled"}
            label={confirmLabel}
            onPress={onConfirm}
            busy={busy}
          />
        </ButtonRow>
      }
    />
  );
}
