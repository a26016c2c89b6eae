import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import type { BoundField } from "./Bound";
import { FileField } from "./FileField";

const { document, documentHint } = strings.editor;

/** The PDF or JPEG that the band office sends out. */
export function DocumentField(field: BoundField<string | null>): ReactElement {
  return <FileField {...field} accepts="document" label={document} hint={documentHint} />;
}
