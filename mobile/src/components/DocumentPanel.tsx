import type { StoredFile } from "@tribal-news/contract";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import type { LocalFile } from "../device/files.types";
import { printFile } from "../device/printing";
import { handOver, openFile, shareFile } from "../device/sharing";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { strings } from "../i18n/en";
import { downloadDocument, lookForDocument, useDownloads } from "../store/downloads";
import { shared } from "../styles/shared";
import { showToast } from "../utils/toast";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { FileSummary } from "./FileSummary";
import { TransferBar } from "./TransferBar";

const { media } = strings;

const USES = [
  { label: media.open, icon: "book-open", look: "filled", act: openFile },
  { label: media.share, icon: "share-alt", look: "outlined", act: shareFile },
  { label: media.print, icon: "print", look: "outlined", act: printFile },
] as const;

/** A document's name, type and size; Download; and once it is here, Open, Share and Print. */
export function DocumentPanel({ file }: { file: StoredFile }): ReactElement {
  const state = useDownloads((downloads) => downloads[file.key]);
  useEffect(() => void (state ?? lookForDocument(file)), [file, state]);

  const actOn = (uri: string, act: (local: LocalFile) => Promise<void>): Promise<void> =>
    act({ uri, name: file.name, mime: file.mime }).catch(() =>
      showToast(media.cannotOpen, { tone: "problem" }),
    );

  async function download(): Promise<void> {
    const uri = await downloadDocument(file);
    if (uri) await actOn(uri, handOver);
  }

  const hasFailed = state?.status === "failed";
  useAnnouncement(hasFailed ? media.downloadFailed : undefined);
  const label = hasFailed ? strings.common.retry : media.download;
  return (
    <View style={[shared.card, shared.stack]}>
      <FileSummary file={file} note={state?.status === "kept" ? media.keptHere : undefined} />
      {hasFailed && (
        <AppText role="alert" aria-live="polite" variant="strong" tone="emergency">
          {media.downloadFailed}
        </AppText>
      )}
      {(hasFailed || state?.status === "absent") && (
        <Button icon={hasFailed ? "redo" : "download"} label={label} onPress={download} />
      )}
      {state?.status === "running" && (
        <TransferBar label={media.downloading} share={state.share} onCancel={state.cancel} />
      )}
      {state?.status === "kept" && (
        <ButtonRow>
          {USES.map(({ act, ...button }) => (
            <Button key={button.label} {...button} onPress={() => actOn(state.uri, act)} />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}
