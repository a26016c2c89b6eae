import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { messageOf } from "../api/failure";
import { fileQuery } from "../api/media";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { Button } from "./Button";
import { DocumentPanel } from "./DocumentPanel";
import { Notice } from "./Notice";
import { PhotoGallery } from "./PhotoGallery";

/** A file of which only the key is known. A picture is shown; a PDF or JPEG can be downloaded. */
export function AttachmentView({
  mediaKey,
  label,
}: {
  mediaKey: string;
  label: string;
}): ReactElement {
  const { data: file, error, refetch } = useQuery(fileQuery(mediaKey));
  if (!file) {
    const standing = error ? messageOf(error) : strings.common.loading;
    return (
      <Notice icon="paperclip" tone="secondary" text={strings.media.aboutFile(label, standing)}>
        {error && <Button look="outlined" label={strings.common.retry} onPress={refetch} />}
      </Notice>
    );
  }
  return (
    <View style={shared.stack}>
      {file.mime !== "application/pdf" && <PhotoGallery pictures={[{ ...file, alt: label }]} />}
      {["application/pdf", "image/jpeg"].includes(file.mime) && <DocumentPanel file={file} />}
    </View>
  );
}
