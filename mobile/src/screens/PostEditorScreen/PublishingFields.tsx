import { DEFAULT_TOPICS } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { AudienceField } from "../../components/AudienceField";
import { Bound } from "../../components/Bound";
import { OneOfField, YesNoField } from "../../components/ChoiceFields";
import { WallTimeField } from "../../components/DateFields";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import { TOPIC_CHOICES } from "../../utils/choices";
import type { PostForm } from "./postValues";

const words = strings.editor;

interface PublishingFieldsProps {
  control: PostForm["control"];
  isLive: boolean;
}

/** Who sees the post, where and when. */
export function PublishingFields({ control, isLive }: PublishingFieldsProps): ReactElement {
  const notifyName = isLive ? "notifyAgain" : "notify";
  const [category, notifies] = useWatch({ control, name: ["category", notifyName] });
  const { zone } = useClock();
  const timeHint = `${isLive ? words.livePublishAtHint : words.publishAtHint} ${words.inZone(zone.name)}`;
  return (
    <>
      <Bound control={control} name="audienceGroupIds">
        {(field) => <AudienceField {...field} label={words.audience} />}
      </Bound>
      <Bound control={control} name="featured">
        {(field) => <YesNoField {...field} label={words.featured} />}
      </Bound>
      <Bound control={control} name="pinned">
        {(field) => <YesNoField {...field} label={words.pinned} hint={words.pinnedHint} />}
      </Bound>
      <Bound control={control} name={notifyName}>
        {(field) => (
          <YesNoField {...field} label={words[notifyName]} hint={words[`${notifyName}Hint`]} />
        )}
      </Bound>
      {notifies && (
        <Bound control={control} name="topic">
          {(field) => (
            <OneOfField
              {...field}
              label={words.topic}
              choices={TOPIC_CHOICES}
              value={field.value ?? DEFAULT_TOPICS[category]}
            />
          )}
        </Bound>
      )}
      <Bound control={control} name="publishAt">
        {(field) => <WallTimeField {...field} label={words.publishAt} hint={timeHint} />}
      </Bound>
    </>
  );
}
