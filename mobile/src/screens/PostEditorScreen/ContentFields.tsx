import { CATEGORIES } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Bound } from "../../components/Bound";
import { OneOfField, YesNoField } from "../../components/ChoiceFields";
import { DayField } from "../../components/DateFields";
import { DocumentField } from "../../components/DocumentField";
import { PhotosField } from "../../components/PhotosField";
import { TextField } from "../../components/TextField";
import { strings } from "../../i18n/en";
import { EventFields } from "./EventFields";
import { FormChoice } from "./FormChoice";
import type { PostForm } from "./postValues";

const words = strings.editor;
const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, label: words.categories[value] }));

interface ContentFieldsProps {
  control: PostForm["control"];
  isStored: boolean;
}

/** What the post says. */
export function ContentFields({ control, isStored }: ContentFieldsProps): ReactElement {
  const category = useWatch({ control, name: "category" });
  return (
    <>
      <Bound control={control} name="title">
        {(field) => <TextField {...field} label={words.title} />}
      </Bound>
      <Bound control={control} name="body">
        {(field) => <TextField {...field} multiline label={words.body} hint={words.bodyHint} />}
      </Bound>
      <Bound control={control} name="category">
        {(field) => <OneOfField {...field} label={words.category} choices={CATEGORY_CHOICES} />}
      </Bound>
      {category === "news" && (
        <Bound control={control} name="isPressRelease">
          {(field) => <YesNoField {...field} label={words.pressRelease} />}
        </Bound>
      )}
      {category === "event" && <EventFields control={control} canCancel={isStored} />}
      {(category === "event" || category === "job") && (
        <Bound control={control} name="location">
          {(field) => <TextField {...field} label={words.place} />}
        </Bound>
      )}
      {category === "job" && (
        <Bound control={control} name="jobClosesAt">
          {(field) => <DayField {...field} label={words.closingDay} hint={words.closingDayHint} />}
        </Bound>
      )}
      {category === "form" && (
        <Bound control={control} name="formId">
          {(field) => <FormChoice {...field} />}
        </Bound>
      )}
      <Bound control={control} name="documentKey">
        {(field) => <DocumentField {...field} />}
      </Bound>
      <Bound control={control} name="photos">
        {(field) => <PhotosField {...field} label={words.photos} />}
      </Bound>
    </>
  );
}
