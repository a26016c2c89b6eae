import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { fileQuery } from "../api/media";
import { type Accepts, pickDocument, pickPhotos } from "../device/pickers";
import { useUploads } from "../hooks/useUploads";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { FileSummary } from "./FileSummary";
import { Photo } from "./Photo";
import { styles } from "./PhotosField.styles";
import { UploadControls } from "./UploadControls";

const { media } = strings;

function ChosenFile({ mediaKey }: { mediaKey: string }): ReactElement {
  const { data: file } = useQuery(fileQuery(mediaKey));
  if (!file) return <AppText>{media.attachedFile}</AppText>;
  return (
    <>
      {file.mime !== "application/pdf" && (
        <Photo
          picture={{ key: file.key, alt: "" }}
          width={480}
          fit="contain"
          style={styles.preview}
        />
      )}
      <FileSummary file={file} />
    </>
  );
}

/** Picks one file and uploads it at once. Its value is the media key. */
export function FileField(props: FieldProps<string | null> & { accepts: Accepts }): ReactElement {
  const { label, value, onChange, accepts, disabled } = props;
  const uploads = useUploads(accepts, ({ key }) => onChange(key));
  const named = (action: string): { label: string; spokenLabel: string } => ({
    label: action,
    spokenLabel: media.actionFor(action, label),
  });
  return (
    <FieldFrame label={label} hint={props.hint} error={uploads.problem ?? props.error}>
      {value ? (
        <View style={shared.card}>
          <ChosenFile mediaKey={value} />
          {!disabled && (
            <Button
              look="text"
              icon="trash-alt"
              {...named(media.remove)}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      ) : (
        <UploadControls uploads={uploads}>
          <ButtonRow>
            {accepts !== "image" && (
              <Button
                look="outlined"
                icon="paperclip"
                {...named(media.chooseFile)}
                disabled={disabled}
                onPress={() => uploads.start(() => pickDocument(accepts))}
              />
            )}
            <Button
              look="outlined"
              icon="image"
              {...named(media.choosePhoto)}
              disabled={disabled}
              onPress={() => uploads.start(() => pickPhotos(1))}
            />
          </ButtonRow>
        </UploadControls>
      )}
    </FieldFrame>
  );
}
