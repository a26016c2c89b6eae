import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { groupsQuery } from "../api/groups";
import { strings } from "../i18n/en";
import { groupChoice } from "../utils/choices";
import { ManyOfField, OneOfField } from "./ChoiceFields";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { NotLoaded } from "./NotLoaded";

interface AudienceFieldProps extends FieldProps<string[] | null> {
  everyoneLabel?: string;
}

/**
 * Group ids, `[]` for everyone, or null until a choice is made. Unticking the last group gives null,
 * never everyone.
 */
export function AudienceField(props: AudienceFieldProps): ReactElement {
  const { label, value, onChange, disabled, everyoneLabel = strings.common.everyone } = props;
  const groups = useQuery(groupsQuery);
  const [wantsGroups, setWantsGroups] = useState(false);
  const isRestricted = value ? value.length > 0 : wantsGroups || null;

  function choose(restrict: boolean): void {
    setWantsGroups(restrict);
    if (restrict !== isRestricted) onChange(restrict ? null : []);
  }

  function chooseGroups(ids: string[]): void {
    setWantsGroups(true);
    onChange(ids.length > 0 ? ids : null);
  }

  return (
    <FieldFrame hint={props.hint} error={props.error}>
      <OneOfField
        label={label}
        choices={[
          { label: everyoneLabel, value: false },
          { label: strings.common.chosenGroups, value: true },
        ]}
        value={isRestricted}
        onChange={choose}
        disabled={disabled}
      />
      {isRestricted && !groups.data && <NotLoaded query={groups} />}
      {isRestricted && groups.data && (
        <ManyOfField
          label={strings.common.groups}
          choices={groups.data.map(groupChoice)}
          value={value ?? []}
          onChange={chooseGroups}
          disabled={disabled}
        />
      )}
    </FieldFrame>
  );
}
