import { useQuery } from "@tanstack/react-query";
import type { Group } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { groupsQuery } from "../../api/groups";
import { addMembers } from "../../api/memberships";
import { Bound } from "../../components/Bound";
import { OneOfField } from "../../components/ChoiceFields";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { NotLoaded } from "../../components/NotLoaded";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { groupChoice } from "../../utils/choices";

const words = strings.office.people;

interface AddToGroupSheetProps {
  userIds: string[];
  onAdded: (group: Group) => void;
  onClose: () => void;
}

export function AddToGroupSheet({ userIds, onAdded, onClose }: AddToGroupSheetProps): ReactElement {
  const groups = useQuery(groupsQuery);
  const form = useForm({ defaultValues: { groupId: "" } });
  const submit = useSubmit(form, async ({ groupId }) => {
    if (!groupId) return form.setError("groupId", { message: words.chooseGroup });
    onAdded(await addMembers(groupId, userIds));
  });
  const choices = groups.data?.map(groupChoice);
  return (
    <ConfirmSheet
      title={words.addTitle(userIds.length)}
      confirmLabel={words.add}
      busy={form.formState.isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      {choices ? (
        <Bound control={form.control} name="groupId">
          {(field) => <OneOfField label={words.group} choices={choices} {...field} />}
        </Bound>
      ) : (
        <NotLoaded query={groups} />
      )}
    </ConfirmSheet>
  );
}
