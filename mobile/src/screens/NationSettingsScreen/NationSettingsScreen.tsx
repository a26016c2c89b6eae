import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { type Community, nationSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { communityQuery, saveNation } from "../../api/community";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { FileField } from "../../components/FileField";
import { NationFields } from "../../components/NationFields";
import { Notice } from "../../components/Notice";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { Screen } from "../../components/Screen";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { showToast } from "../../utils/toast";

const words = strings.office.nation;

function NationForm({ community }: { community: Community }): ReactElement {
  const { name, timeZone, phone, logoKey } = community;
  const form = useForm({
    resolver: zodResolver(nationSchema),
    // The phone's saved copy may be old: fresh values replace all that has not been edited.
    values: { name, timeZone, phone, logoKey },
    resetOptions: { keepDirtyValues: true },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(form, async (nation) => {
    await saveNation(nation);
    form.reset(nation, { keepDirtyValues: false });
    showToast(strings.common.saved);
  });
  return (
    <Screen
      title={words.title}
      footer={
        <Button label={strings.common.save} busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      {!community.timeZoneConfirmed && (
        <Notice tone="caution" icon="clock" text={words.confirmZone} />
      )}
      <FormProvider {...form}>
        <NationFields />
      </FormProvider>
      <Bound control={form.control} name="logoKey">
        {(field) => (
          <FileField label={words.logo} accepts="image" {...field} value={field.value ?? null} />
        )}
      </Bound>
      {guard.sheet}
    </Screen>
  );
}

export function NationSettingsScreen(): ReactElement {
  const query = useQuery({ ...communityQuery, staleTime: 0 });
  if (query.data) return <NationForm community={query.data} />;
  return <NotLoadedScreen title={words.title} query={query} />;
}
