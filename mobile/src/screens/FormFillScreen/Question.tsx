import { type Answer, type FormField, holdsText } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { BoundField } from "../../components/Bound";
import { Button } from "../../components/Button";
import { ManyOfField, OneOfField, YesNoField } from "../../components/ChoiceFields";
import type { Choice } from "../../components/ChoiceRow";
import { DayField } from "../../components/DateFields";
import { FileField } from "../../components/FileField";
import { TextField } from "../../components/TextField";
import { NUMBER_KEYPAD } from "../../device/numberKeypad";
import { strings } from "../../i18n/en";
import { dotted } from "../../utils/text";

const words = strings.forms.fill;

/** An option that was chosen and has since been dropped stays in view until it is changed. */
function choicesFor({ options }: FormField, chosen: string[]): Choice<string>[] {
  const dropped = chosen.filter((option) => !options?.includes(option));
  return [
    ...(options ?? []).map((value) => ({ label: value, value })),
    ...dropped.map((value) => ({ label: value, value, hint: words.noLongerOffered })),
  ];
}

function hintFor({ required, type, maxLength }: FormField): string | undefined {
  const limit = holdsText(type) && maxLength ? words.withLimit(maxLength) : null;
  return dotted(!required && words.optional, limit) || undefined;
}

interface QuestionProps extends BoundField<Answer> {
  field: FormField;
  disabled: boolean;
}

export function Question({ field, value, ...input }: QuestionProps): ReactElement {
  const common = { ...input, label: field.label, hint: hintFor(field) };
  const text = value === null ? "" : String(value);
  switch (field.type) {
    case "text":
    case "longtext":
      return <TextField {...common} value={text} multiline={field.type === "longtext"} />;
    case "number":
      return <TextField {...common} value={text} keyboardType={NUMBER_KEYPAD} />;
    case "date":
      return <DayField {...common} value={text} />;
    case "checkbox":
      return <YesNoField {...common} value={value === true} />;
    case "file":
      return <FileField {...common} accepts="any" value={text || null} />;
    case "multichoice": {
      const chosen = Array.isArray(value) ? value : [];
      return <ManyOfField {...common} choices={choicesFor(field, chosen)} value={chosen} />;
    }
    case "choice":
      return (
        <View>
          <OneOfField {...common} choices={choicesFor(field, text ? [text] : [])} value={text} />
          {text !== "" && !field.required && (
            <Button
              look="text"
              label={words.clearChoice}
              spokenLabel={`${words.clearChoice}: ${field.label}`}
              disabled={input.disabled}
              onPress={() => input.onChange(null)}
            />
          )}
        </View>
      );
  }
}
