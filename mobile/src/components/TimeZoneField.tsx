import { useQuery } from "@tanstack/react-query";
import { searchWords } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { timeZonesQuery } from "../api/community";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import type { BoundField } from "./Bound";
import { OneOfField } from "./ChoiceFields";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { NotLoaded } from "./NotLoaded";
import { TextField } from "./TextField";
import { Touchable } from "./Touchable";

const { nation: words } = strings.office;
const MOST_SHOWN = 30;

const cityOf = (zone: string): string => zone.replace(/.*\//, "").replace(/_/g, " ");

function isMatch(zone: string, typedWords: string[]): boolean {
  const text = searchWords(`${zone} ${words.zoneRegions[zone] ?? ""}`).join(" ");
  return typedWords.every((word) => text.includes(word));
}

function ZoneChoices({ value, onChange }: BoundField<string>): ReactElement {
  const zones = useQuery(timeZonesQuery);
  const [typed, setTyped] = useState("");
  if (!zones.data) return <NotLoaded query={zones} />;
  const typedWords = searchWords(typed);
  const choices = zones.data
    .filter((zone) => isMatch(zone, typedWords))
    .slice(0, MOST_SHOWN)
    .map((zone) => ({ value: zone, label: cityOf(zone), hint: words.zoneRegions[zone] }));
  return (
    <>
      <TextField label={words.searchZones} value={typed} onChange={setTyped} autoCorrect={false} />
      {choices.length > 0 ? (
        <OneOfField
          choosingCloses
          label={words.timeZone}
          choices={choices}
          value={value}
          onChange={onChange}
        />
      ) : (
        <AppText tone="secondary">{words.noZones}</AppText>
      )}
    </>
  );
}

export function TimeZoneField({ value, onChange, error }: BoundField<string>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const shown = cityOf(value) || strings.common.choose;

  function choose(zone: string): void {
    onChange(zone);
    setOpen(false);
  }

  return (
    <FieldFrame label={words.timeZone} hint={words.timeZoneHint} error={error}>
      <Touchable
        label={`${words.timeZone}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[shared.input, shared.row, error ? shared.invalidInput : null]}
      >
        <AppText style={shared.fill}>{shown}</AppText>
        <Icon name="chevron-down" size={14} tone="secondary" />
      </Touchable>
      {isOpen && (
        <BottomSheet title={words.timeZone} onClose={() => setOpen(false)}>
          <ZoneChoices value={value} onChange={choose} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
