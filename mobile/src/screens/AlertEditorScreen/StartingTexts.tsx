import type { Severity } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { AppText } from "../../components/AppText";
import type { IconName } from "../../components/Icon";
import { LinkCard } from "../../components/LinkCard";
import { strings } from "../../i18n/en";
import { standingPill } from "../../utils/standingPill";

const { editor: words, startingTexts } = strings.sending;

export interface StartingText {
  severity: Severity;
  title: string;
  instructions: string;
}

// Each is whole as it stands, so that no blank to fill in can go out by mistake.
const STARTS: (StartingText & { icon: IconName })[] = [
  { ...startingTexts.evacuationOrder, severity: "emergency", icon: "running" },
  { ...startingTexts.evacuationAlert, severity: "warning", icon: "suitcase" },
  { ...startingTexts.missingPerson, severity: "warning", icon: "search" },
  { ...startingTexts.boilWater, severity: "advisory", icon: "tint" },
  { ...startingTexts.roadClosure, severity: "advisory", icon: "road" },
  { ...startingTexts.powerOutage, severity: "advisory", icon: "bolt" },
];

export function StartingTexts({
  onChoose,
}: {
  onChoose: (text: StartingText) => void;
}): ReactElement {
  return (
    <>
      <AppText level={2} variant="heading">
        {words.choose}
      </AppText>
      <AppText tone="secondary">{words.chooseHint}</AppText>
      {STARTS.map((start) => (
        <LinkCard
          key={start.title}
          title={start.title}
          icon={start.icon}
          pills={[standingPill({ severity: start.severity, ending: null })]}
          onPress={() => onChoose(start)}
        />
      ))}
      <LinkCard
        title={words.other}
        icon="pen"
        onPress={() => onChoose({ severity: "warning", title: "", instructions: "" })}
      />
    </>
  );
}
