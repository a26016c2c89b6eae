import { MAX_POST_IMAGES } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type PickedFile, pickPhotos } from "../device/pickers";
import { useUploads } from "../hooks/useUploads";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import type { ChosenPhoto } from "../utils/chosenPhotos";
import { showToast } from "../utils/toast";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { Photo } from "./Photo";
import { styles } from "./PhotosField.styles";
import { TextField } from "./TextField";
import { UploadControls } from "./UploadControls";

const { media } = strings;

/** A post's photos, in order, each with the words that describe it. */
export function PhotosField(props: FieldProps<ChosenPhoto[]>): ReactElement {
  const { value: photos, onChange, disabled } = props;
  const uploads = useUploads("image", ({ key }) => onChange([...photos, { key, alt: "" }]));
  const room = MAX_POST_IMAGES - photos.length;
  const limit = media.photoLimit(MAX_POST_IMAGES);

  async function pick(): Promise<PickedFile[]> {
    const picked = await pickPhotos(room);
    // A browser's picker knows no limit.
    if (picked.length > room) showToast(limit, { tone: "problem" });
    return picked.slice(0, room);
  }

  return (
    <FieldFrame
      label={props.label}
      hint={room > 0 ? props.hint : limit}
      error={uploads.problem ?? props.error}
    >
      <View style={shared.stack}>
        {photos.map((photo, index) => {
          const name = media.photoNumber(index + 1, photos.length);
          const others = photos.filter((each) => each !== photo);
          return (
            <View key={photo.key} style={shared.card}>
              <Photo picture={photo} width={480} fit="contain" style={styles.preview} />
              <TextField
                label={media.describe(name)}
                hint={media.describeHint}
                value={photo.alt}
                disabled={disabled}
                onChange={(alt) =>
                  onChange(photos.map((each) => (each === photo ? { ...photo, alt } : each)))
                }
              />
              <ButtonRow>
                {index > 0 && (
                  <Button
                    look="text"
                    icon="arrow-up"
                    label={media.moveUp}
                    spokenLabel={media.actionFor(media.moveUp, name)}
                    disabled={disabled}
                    onPress={() =>
                      onChange([...others.slice(0, index - 1), photo, ...others.slice(index - 1)])
                    }
                  />
                )}
                <Button
                  look="text"
                  icon="trash-alt"
                  label={media.remove}
                  spokenLabel={media.actionFor(media.remove, name)}
                  disabled={disabled}
                  onPress={() => onChange(others)}
                />
              </ButtonRow>
            </View>
          );
        })}
        <UploadControls uploads={uploads}>
          {room > 0 && (
            <Button
              look="outlined"
              icon="images"
              label={media.addPhotos}
              disabled={disabled}
              onPress={() => uploads.start(pick)}
            />
          )}
        </UploadControls>
      </View>
    </FieldFrame>
  );
}
