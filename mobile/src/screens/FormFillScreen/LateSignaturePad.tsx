import type { ComponentProps, ReactElement } from "react";
import { BottomSheet } from "../../components/BottomSheet";
import { NotLoaded } from "../../components/NotLoaded";
import { lateCode } from "../../hooks/lateCode";
import { strings } from "../../i18n/en";
import type { SignaturePad } from "./SignaturePad";

const usePad = lateCode("signaturePad", () => import("./SignaturePad"));

type LateSignaturePadProps = ComponentProps<typeof SignaturePad> & { isOpen: boolean };

/** Fetches the pad while the form is being filled in, so that it is there at Submit. */
export function LateSignaturePad({ isOpen, ...props }: LateSignaturePadProps): ReactElement | null {
  const { code, query } = usePad();
  if (!isOpen) return null;
  if (code) return <code.SignaturePad {...props} />;
  return (
    <BottomSheet title={strings.forms.pad.title} onClose={props.onClose}>
      <NotLoaded query={query} />
    </BottomSheet>
  );
}
