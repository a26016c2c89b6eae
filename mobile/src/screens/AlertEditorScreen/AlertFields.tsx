import type { PostInput } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { AudienceField } from "../../components/AudienceField";
import { AudienceReach } from "../../components/AudienceReach";
import { Bound } from "../../components/Bound";
import { WallTimeField } from "../../components/DateFields";
import { PhotosField } from "../../components/PhotosField";
import { SeverityField } from "../../components/SeverityField";
import { TextField } from "../../components/TextField";
import { strings } from "../../i18n/en";
import { startOf } from "../../utils/alertStarts";
import { type AlertDraft, lacksName, lacksRoad } from "./alertDraft";

const words = strings.sending.fields;

export function AlertFields({
  control,
}: {
  control: Control<AlertDraft, unknown, PostInput>;
}): ReactElement {
  const [title, severity, groupIds] = useWatch({
    control,
    name: ["title", "alert.severity", "audienceGroupIds"],
  });
  return (
    <>
      <Bound control={control} name="title">
        {(field) => (
          <TextField
            label={words.title}
            hint={lacksName(title) && !field.error ? words.namePerson : undefined}
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="alert.instructions">
        {(field) => (
          <TextField multiline label={words.instructions} hint={startOf(title)?.hint} {...field} />
        )}
      </Bound>
      <Bound control={control} name="alert.area">
        {(field) => (
          <TextField
            {...(lacksRoad(title)
              ? { label: words.road }
              : { label: words.area, hint: words.areaHint })}
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="alert.severity">
        {(field) => <SeverityField {...field} />}
      </Bound>
      <Bound control={control} name="audienceGroupIds">
        {(field) => <AudienceField label={strings.sending.audience} {...field} />}
      </Bound>
      {groupIds && <AudienceReach groupIds={groupIds} />}
      {severity !== "emergency" && (
        <Bound control={control} name="alert.expiresAt">
          {(field) => <WallTimeField label={words.expiry} hint={words.expiryHint} {...field} />}
        </Bound>
      )}
      <Bound control={control} name="body">
        {(field) => <TextField multiline label={words.body} {...field} />}
      </Bound>
      <Bound control={control} name="photos">
        {(field) => <PhotosField label={words.photos} {...field} />}
      </Bound>
    </>
  );
}
