import type { PropsWithChildren, ReactElement } from "react";
import type { Uploads } from "../hooks/useUploads";
import { strings } from "../i18n/en";
import { Button } from "./Button";
import { TransferBar } from "./TransferBar";

/** A field's buttons for picking, which give way to the progress while files are being sent. */
export function UploadControls({
  uploads,
  children,
}: PropsWithChildren<{ uploads: Uploads }>): ReactElement {
  const { share, retry, cancel } = uploads;
  if (share !== null)
    return <TransferBar label={strings.media.sending} share={share} onCancel={cancel} />;
  return (
    <>
      {retry && <Button icon="redo" label={strings.common.retry} onPress={retry} />}
      {children}
    </>
  );
}
