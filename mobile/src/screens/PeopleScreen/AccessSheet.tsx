import { useMutation, useQuery } from "@tanstack/react-query";
import { type AccessChange, groupsAfterRoleChange, ROLES, type User } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { groupsQuery } from "../../api/groups";
import { saveAccess } from "../../api/memberships";
import { AppText } from "../../components/AppText";
import { ManyOfField, OneOfField } from "../../components/ChoiceFields";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { NotLoaded } from "../../components/NotLoaded";
import { strings } from "../../i18n/en";
import { groupChoice } from "../../utils/choices";
import { toastFailure } from "../../utils/toast";

const { people: words, roles } = strings.office;

const ROLE_CHOICES = ROLES.map((role) => ({
  value: role,
  label: roles[role],
  hint: words.roleHints[role],
}));

export function AccessSheet({
  person,
  onClose,
}: {
  person: User;
  onClose: () => void;
}): ReactElement {
  const groups = useQuery(groupsQuery);
  // Holds only what was changed here, so that another administrator's change is not undone.
  const [change, setChange] = useState<AccessChange>({});
  const { role, groupIds = person.groupIds } = change;
  const { mutate, isPending } = useMutation({
    mutationFn: () => saveAccess(person.id, change),
    onSuccess: onClose,
    onError: toastFailure,
  });

  return (
    <ConfirmSheet
      title={person.name}
      confirmLabel={strings.common.save}
      busy={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      <AppText tone="secondary">{person.email}</AppText>
      {groups.data ? (
        <ManyOfField
          label={strings.common.groups}
          choices={groups.data.map(groupChoice)}
          value={groupsAfterRoleChange(groupIds, person.role, role)}
          onChange={(ids) => setChange({ role, groupIds: ids })}
        />
      ) : (
        <NotLoaded query={groups} />
      )}
      <OneOfField
        label={words.role}
        choices={ROLE_CHOICES}
        value={role ?? person.role}
        onChange={(chosen) =>
          setChange({ ...change, role: chosen === person.role ? undefined : chosen })
        }
      />
    </ConfirmSheet>
  );
}
