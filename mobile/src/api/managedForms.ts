import type { UseQueryOptions } from "@tanstack/react-query";
import type { FormInput, ManagedForm, Page, Submission } from "@tribal-news/contract";
import { FORMS_KEY } from "./forms";
import { http } from "./http";
import { type PagedOptions, pagedQuery } from "./paged";
import { ADMIN, refreshQueries } from "./serverCache";

export const MANAGED_FORMS_KEY = [ADMIN, "forms"] as const;

export const managedFormsQuery = pagedQuery<Page<ManagedForm>>(
  [...MANAGED_FORMS_KEY, "list"],
  "/admin/forms",
);

export const managedFormQuery = (id: string): UseQueryOptions<ManagedForm> => ({
  queryKey: [...MANAGED_FORMS_KEY, "form", id],
  queryFn: () => http.get(`/admin/forms/${id}`),
});

export const submissionsQuery = (formId: string): PagedOptions<Page<Submission>> =>
  pagedQuery([...MANAGED_FORMS_KEY, "submissions", formId], `/admin/forms/${formId}/submissions`);

export const submissionQuery = (id: string): UseQueryOptions<Submission> => ({
  queryKey: [...MANAGED_FORMS_KEY, "submission", id],
  queryFn: () => http.get(`/admin/submissions/${id}`),
});

export async function saveForm(
  id: string | undefined,
  form: FormInput,
  idempotencyKey: string,
): Promise<void> {
  await (id
    ? http.patch(`/admin/forms/${id}`, form)
    : http.post("/admin/forms", form, idempotencyKey));
  await refreshQueries(MANAGED_FORMS_KEY, FORMS_KEY);
}

export async function markReviewed({ id, version }: Submission): Promise<void> {
  // Refreshed after a refusal too, which means that a newer version has arrived.
  await http
    .post(`/admin/submissions/${id}/review`, { version })
    .finally(() => refreshQueries(MANAGED_FORMS_KEY));
}
