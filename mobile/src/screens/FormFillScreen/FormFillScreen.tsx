import { useQuery } from "@tanstack/react-query";
import type { Submission } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { hasStatus } from "../../api/failure";
import { fetchForm, formsQuery } from "../../api/forms";
import { FLEETING } from "../../api/serverCache";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { isRivalled, unsentDraft, useDrafts, useHasUnsentDraft } from "../../store/drafts";
import { FormEditor } from "./FormEditor";
import { ReadOnlyForm } from "./ReadOnlyForm";
import { Receipt } from "./Receipt";
import { RivalChoice } from "./RivalChoice";

const words = strings.forms;

export function FormFillScreen({ route }: ScreenProps<"FormFill">): ReactElement {
  const { id } = route.params;
  const [receipt, setReceipt] = useState<Submission | null>(null);
  const list = useQuery(formsQuery);
  const listed = list.data?.find((form) => form.id === id);
  // The list leaves out closed forms that the server knows of no work on.
  const unlisted = useQuery({
    queryKey: [FLEETING, "form", id],
    queryFn: () => fetchForm(id),
    enabled: !listed && list.isFetched,
  });
  const hasUnsent = useHasUnsentDraft(id);
  const hasRival = useDrafts(({ refusals }) => isRivalled(refusals[id]));
  const isWithdrawn = !listed && hasStatus(unlisted.error, 404);
  const kept = hasUnsent ? unsentDraft(id)?.form : undefined;
  const form =
    listed ??
    (isWithdrawn ? undefined : unlisted.data) ??
    (kept && { ...kept, draft: null, submission: null });

  if (receipt?.formId === id)
    return <Receipt submission={receipt} onEdit={() => setReceipt(null)} />;
  if (!form) return <NotLoadedScreen title={words.oneForm} query={unlisted} />;
  if (isWithdrawn) return <ReadOnlyForm form={form} notice={words.fill.withdrawn} />;
  if (!form.open) return <ReadOnlyForm form={form} notice={words.fill.closed} />;
  if (hasRival) return <RivalChoice form={form} />;
  // Values are held by position, so changed questions start the editor again from the draft.
  const key = JSON.stringify([id, form.fields]);
  return <FormEditor key={key} form={form} onSubmitted={setReceipt} />;
}
