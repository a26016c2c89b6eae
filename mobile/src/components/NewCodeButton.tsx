import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { askForNewCode } from "../api/accounts";
import { strings } from "../i18n/en";
import { showToast, toastFailure } from "../utils/toast";
import { Button } from "./Button";

export function NewCodeButton({ email }: { email: string }): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: () => askForNewCode({ email }),
    onSuccess: () => showToast(strings.accounts.resent),
    onError: toastFailure,
  });
  return <Button look="text" label={strings.accounts.resend} busy={isPending} onPress={mutate} />;
}
