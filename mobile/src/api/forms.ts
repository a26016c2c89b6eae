import { queryOptions } from "@tanstack/react-query";
import type { Draft, DraftInput, MyForm, Submission, SubmitInput } from "@tribal-news/contract";
import { http } from "./http";
import { fetchAllPages } from "./paged";
import { refreshQueries, serverCache } from "./serverCache";

export const FORMS_KEY = ["forms"] as const;

/** Every form at once, so that any of them opens offline. */
export const formsQuery = queryOptions({
  queryKey: FORMS_KEY,
  queryFn: () => fetchAllPages<MyForm>("/forms"),
  staleTime: 0,
});

export const fetchForm = (id: string): Promise<MyForm> => http.get(`/forms/${id}`);

export const cachedForm = (id: string): MyForm | undefined =>
  serverCache.getQueryData(formsQuery.queryKey)?.find((form) => form.id === id);

/** Shows a confirmed change at once, without fetching every form again. */
export function amendCachedForm(id: string, changes: Partial<MyForm>): void {
  const isStale = !cachedForm(id) || serverCache.isFetching({ queryKey: FORMS_KEY }) > 0;
  serverCache.setQueryData(formsQuery.queryKey, (forms) =>
    forms?.map((form) => (form.id === id ? { ...form, ...changes } : form)),
  );
  // A fetch already under way may have been answered before the change.
  if (isStale) void refreshQueries(FORMS_KEY);
}

// axios copies a body and drops keys such as `constructor`, which a field may have.
const verbatim = (body: object): object => ({ toJSON: () => body });

export const putDraft = (id: string, draft: DraftInput): Promise<Draft> =>
  http.put(`/forms/${id}/draft`, verbatim(draft));

export const deleteDraft = (id: string): Promise<unknown> => http.delete(`/forms/${id}/draft`);

export async function postSubmission(
  id: string,
  input: SubmitInput,
  idempotencyKey: string,
): Promise<Submission> {
  const submission = await http.post<Submission>(
    `/forms/${id}/submit`,
    verbatim(input),
    idempotencyKey,
  );
  amendCachedForm(id, { draft: null, submission });
  return submission;
}
