import type { Nation } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { strings } from "../i18n/en";
import { Bound } from "./Bound";
import { TextField } from "./TextField";
import { TimeZoneField } from "./TimeZoneField";

const { nation: words } = strings.office;

/** The name, time zone and phone of the form that a `FormProvider` gives. */
export function NationFields(): ReactElement {
  const { control } = useFormContext<Nation>();
  return (
    <>
      <Bound control={control} name="name">
        {(field) => <TextField label={words.name} autoCorrect={false} {...field} />}
      </Bound>
      <Bound control={control} name="timeZone">
        {(field) => <TimeZoneField {...field} />}
      </Bound>
      <Bound control={control} name="phone">
        {(field) => (
          <TextField label={words.phone} hint={words.phoneHint} inputMode="tel" {...field} />
        )}
      </Bound>
    </>
  );
}
