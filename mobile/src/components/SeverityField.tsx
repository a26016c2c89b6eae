import { alertStanding, SEVERITIES, type Severity } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import type { BoundField } from "./Bound";
import { OneOfField } from "./ChoiceFields";

const CHOICES = SEVERITIES.map((severity) => ({
  value: severity,
  label: alertStanding({ severity, ending: null }),
  hint: strings.sending.severityHints[severity],
}));

export function SeverityField(field: BoundField<Severity>): ReactElement {
  return <OneOfField label={strings.sending.fields.severity} choices={CHOICES} {...field} />;
}
