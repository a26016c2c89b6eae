import { zodResolver } from "@hookform/resolvers/zod";
import { alertUpdateInputSchema, type Post, z } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { updateAlert } from "../../api/alerts";
import { AppText } from "../../components/AppText";
import { AudienceReach } from "../../components/AudienceReach";
import { Bound } from "../../components/Bound";
import { SendSheet } from "../../components/SendSheet";
import { TextField } from "../../components/TextField";
import { useSending } from "../../hooks/useSending";
import { strings } from "../../i18n/en";
import { startOf } from "../../utils/alertStarts";
import { showToast } from "../../utils/toast";

export type Ending = keyof typeof strings.sending.endings;

const endingSchema = alertUpdateInputSchema.pick({ text: true }).extend({ key: z.string() });

interface EndingSheetProps {
  post: Post;
  ending: Ending;
  onClose: () => void;
}

export function EndingSheet({ post, ending, onClose }: EndingSheetProps): ReactElement {
  const words = strings.sending.endings[ending];
  const fitting = ending === "allClear" ? startOf(post.title)?.allClear : undefined;
  const [defaultValues] = useState({ key: "", text: fitting ?? words.text });
  const form = useForm({ resolver: zodResolver(endingSchema), defaultValues });
  const sending = useSending(form, {
    draftId: `alert-${ending}-${post.id}`,
    deliver: ({ text }, key) => updateAlert(post.id, { text, [ending]: true }, key),
    onSent() {
      onClose();
      showToast(words.sent);
    },
  });
  return (
    <SendSheet
      isDangerous
      title={words.open}
      sendLabel={words.send}
      sending={sending}
      onClose={onClose}
    >
      <AppText variant="strong">{post.title}</AppText>
      <AppText>{words.note}</AppText>
      <Bound control={form.control} name="text">
        {(field) => <TextField multiline label={strings.sending.message} {...field} />}
      </Bound>
      <AudienceReach groupIds={post.audienceGroupIds} />
    </SendSheet>
  );
}
