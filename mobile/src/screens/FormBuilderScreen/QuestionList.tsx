import type { FormField } from "@tribal-news/contract";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import type { BoundField } from "../../components/Bound";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { FieldFrame } from "../../components/FieldFrame";
import { RoundButton } from "../../components/RoundButton";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { dotted } from "../../utils/text";
import { QuestionSheet } from "./QuestionSheet";

const words = strings.forms.builder;

// A key is never reused, or an old draft's answer would turn up under a new question.
const newField = (): FormField => ({
  key: randomUUID().slice(0, 13),
  label: "",
  type: "text",
  required: false,
});

export function QuestionList({
  value: fields,
  onChange,
  error,
}: BoundField<FormField[]>): ReactElement {
  const [edited, setEdited] = useState<FormField | null>(null);
  const [doomed, setDoomed] = useState<FormField | null>(null);
  const without = (field: FormField): FormField[] => fields.filter(({ key }) => key !== field.key);

  function place(field: FormField, position: number): void {
    const others = without(field);
    onChange([...others.slice(0, position), field, ...others.slice(position)]);
  }

  function keep(field: FormField): void {
    const position = fields.findIndex(({ key }) => key === field.key);
    place(field, position === -1 ? fields.length : position);
    setEdited(null);
  }

  return (
    <FieldFrame label={words.questions} error={error}>
      <View style={shared.stack}>
        {fields.map((field, position) => (
          <View key={field.key} style={shared.card}>
            <AppText variant="strong">{field.label}</AppText>
            <AppText variant="small" tone="secondary">
              {dotted(
                words.types[field.type],
                field.required ? words.required : strings.forms.fill.optional,
              )}
            </AppText>
            <View style={shared.wrap}>
              <RoundButton
                onLight
                icon="pen"
                label={words.edit(field.label)}
                onPress={() => setEdited(field)}
              />
              <RoundButton
                onLight
                icon="arrow-up"
                label={words.moveUp(field.label)}
                disabled={position === 0}
                onPress={() => place(field, position - 1)}
              />
              <RoundButton
                onLight
                icon="arrow-down"
                label={words.moveDown(field.label)}
                disabled={position === fields.length - 1}
                onPress={() => place(field, position + 1)}
              />
              <RoundButton
                onLight
                icon="trash"
                label={words.remove(field.label)}
                onPress={() => setDoomed(field)}
              />
            </View>
          </View>
        ))}
        <Button
          look="outlined"
          icon="plus"
          label={words.add}
          onPress={() => setEdited(newField())}
        />
      </View>
      {edited && <QuestionSheet field={edited} onKeep={keep} onClose={() => setEdited(null)} />}
      {doomed && (
        <ConfirmSheet
          isDangerous
          title={words.removeTitle}
          confirmLabel={words.removeConfirm}
          onClose={() => setDoomed(null)}
          onConfirm={() => {
            onChange(without(doomed));
            setDoomed(null);
          }}
        >
          <AppText>{doomed.label}</AppText>
        </ConfirmSheet>
      )}
    </FieldFrame>
  );
}
