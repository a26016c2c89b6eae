import { zodResolver } from "@hookform/resolvers/zod";
import type { AlertState, Post } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { updateAlert } from "../../api/alerts";
import { AlertPreview } from "../../components/AlertPreview";
import { AppText } from "../../components/AppText";
import { AudienceReach } from "../../components/AudienceReach";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { NotSent, SendSheet } from "../../components/SendSheet";
import { useClock } from "../../context/ClockProvider";
import { useSending } from "../../hooks/useSending";
import { strings } from "../../i18n/en";
import { showToast } from "../../utils/toast";
import { afterUpdate, blankUpdate, type UpdateDraft, updateDraftSchema } from "./updateDraft";
import { UpdateFields } from "./UpdateFields";

const words = strings.sending.update;

interface UpdateSheetProps {
  post: Post;
  alert: AlertState;
  /** The update to start from, when it raises an evacuation alert to an order. */
  order?: UpdateDraft;
  onClose: () => void;
}

export function UpdateSheet({ post, alert, order, onClose }: UpdateSheetProps): ReactElement {
  const { zone } = useClock();
  const [defaultValues] = useState(order ?? blankUpdate);
  const form = useForm({ resolver: zodResolver(updateDraftSchema(zone)), defaultValues });
  const sending = useSending(form, {
    draftId: `alert-${order ? "order" : "update"}-${post.id}`,
    deliver: (input, key) => updateAlert(post.id, input, key),
    onSent() {
      onClose();
      showToast(words.sent);
    },
  });
  const { reviewed } = sending;

  if (reviewed) {
    return (
      <SendSheet isDangerous title={words.confirm} sendLabel={words.send} sending={sending}>
        <AudienceReach groupIds={post.audienceGroupIds} />
        <AppText variant="strong">{reviewed.text}</AppText>
        <AlertPreview title={reviewed.title ?? post.title} alert={afterUpdate(alert, reviewed)} />
      </SendSheet>
    );
  }
  return (
    <BottomSheet
      title={order ? words.raise : words.open}
      onClose={onClose}
      footer={<Button label={strings.sending.review} onPress={sending.review} />}
    >
      <NotSent failure={sending.failure} />
      <UpdateFields form={form} title={post.title} alert={alert} />
    </BottomSheet>
  );
}
