import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Bound } from "../../components/Bound";
import { YesNoField } from "../../components/ChoiceFields";
import { DayField, WallTimeField } from "../../components/DateFields";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { PostForm } from "./postValues";

const words = strings.editor;

interface EventFieldsProps {
  control: PostForm["control"];
  canCancel: boolean;
}

export function EventFields({ control, canCancel }: EventFieldsProps): ReactElement {
  const allDay = useWatch({ control, name: "allDay" });
  const { zone } = useClock();
  const edges = [
    {
      name: "eventStart",
      timed: { label: words.starts, hint: words.inZone(zone.name) },
      whole: { label: words.firstDay },
    },
    {
      name: "eventEnd",
      timed: { label: words.ends, hint: words.endsHint },
      whole: { label: words.lastDay, hint: words.lastDayHint },
    },
  ] as const;
  return (
    <>
      <Bound control={control} name="allDay">
        {(field) => <YesNoField {...field} label={words.allDay} />}
      </Bound>
      {edges.map(({ name, timed, whole }) => (
        <Bound key={name} control={control} name={name}>
          {(field) =>
            allDay ? (
              <DayField
                {...whole}
                error={field.error}
                value={field.value.day}
                onChange={(day) => field.onChange({ ...field.value, day })}
              />
            ) : (
              <WallTimeField {...timed} {...field} />
            )
          }
        </Bound>
      ))}
      {canCancel && (
        <Bound control={control} name="cancelled">
          {(field) => <YesNoField {...field} label={words.cancelled} hint={words.cancelledHint} />}
        </Bound>
      )}
    </>
  );
}
