import { zodResolver } from "@hookform/resolvers/zod";
import { type Community, nationSchema } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { saveNation } from "../../api/community";
import { AppText } from "../../components/AppText";
import { Bound } from "../../components/Bound";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { TimeZoneField } from "../../components/TimeZoneField";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";

const words = strings.editor;

export function ZoneQuestion({ community }: { community: Community }): ReactElement {
  const form = useForm({
    resolver: zodResolver(nationSchema.pick({ timeZone: true })),
    defaultValues: { timeZone: community.timeZone },
  });
  const save = useSubmit(form, ({ timeZone }) => saveNation({ name: community.name, timeZone }));
  return (
    <Screen
      title={words.newPost}
      footer={
        <Button label={words.zoneConfirm} busy={form.formState.isSubmitting} onPress={save} />
      }
    >
      <AppText level={2} variant="heading">
        {words.zoneTitle}
      </AppText>
      <Bound control={form.control} name="timeZone">
        {(field) => <TimeZoneField {...field} />}
      </Bound>
    </Screen>
  );
}
