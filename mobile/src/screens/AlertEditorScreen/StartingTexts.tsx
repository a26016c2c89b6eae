import type { ReactElement } from "react";
import { AppText } from "../../components/AppText";
import { LinkCard } from "../../components/LinkCard";
import { strings } from "../../i18n/en";
import { ALERT_STARTS, type AlertStart } from "../../utils/alertStarts";
import { standingPill } from "../../utils/standingPill";

const words = strings.sending.editor;

export type StartingText = Pick<AlertStart, "severity" | "title" | "instructions">;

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
      {ALERT_STARTS.map((start) => (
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
