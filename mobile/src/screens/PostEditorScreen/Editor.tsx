import type { Post, PostInput, PostStatus, Zone } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { refreshManagedPosts } from "../../api/managedPosts";
import { refreshPosts } from "../../api/posts";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Screen } from "../../components/Screen";
import { changedValues, useKeptDraft } from "../../hooks/useKeptDraft";
import { useSubmit } from "../../hooks/useSubmit";
import { strings } from "../../i18n/en";
import { editorDrafts, postDraftId } from "../../store/editorDrafts";
import { stateOf } from "../../utils/postState";
import { showToast } from "../../utils/toast";
import { ContentFields } from "./ContentFields";
import { postResolver, valuesOf } from "./postValues";
import { PreviewSheet } from "./PreviewSheet";
import { PublishingFields } from "./PublishingFields";
import { PublishSheet } from "./PublishSheet";
import { sendPost } from "./sendPost";
import { UnsentNotice } from "./UnsentNotice";

const words = strings.editor;

type Sheet =
  | { name: "preview" }
  | { name: "publish"; input: PostInput }
  | { name: "withdraw"; onConfirm: () => void };

interface EditorProps {
  stored?: Post;
  basis?: Post;
  zone: Zone;
  onSaved: () => void;
}

export function Editor({ stored: latest, zone, onSaved, ...opening }: EditorProps): ReactElement {
  // Changes are measured against the post as it was opened.
  const [stored] = useState(latest);
  const [basis] = useState(opening.basis);
  const [isLive] = useState(() => !!stored && stateOf(stored, Date.now()) === "published");
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const form = useForm({
    resolver: postResolver(zone),
    defaultValues: valuesOf(stored ?? {}, zone),
  });
  const draft = useKeptDraft(form, postDraftId(stored?.id), basis);
  const busy = form.formState.isSubmitting;
  const close = (): void => setSheet(null);

  const saveAs = (status: PostStatus) => async (input: PostInput) => {
    const sent = { ...form.getValues() };
    const post = await sendPost(form, { ...input, status }, zone, stored, basis).finally(close);
    // On a weak signal there is time to go on typing.
    const { attempts: _, isUnconfirmed: __, ...typedSince } = changedValues(form.getValues(), sent);
    await draft.discard();
    if (Object.keys(typedSince).length > 0)
      await editorDrafts().write(postDraftId(post.id), { ...typedSince, editedPost: post });
    void refreshPosts();
    // Its writer may have gone back to the list meanwhile.
    void refreshManagedPosts();
    const state = input.publishAt ? stateOf(post, Date.now()) : status;
    showToast(isLive && state === "published" ? strings.common.saved : words.done[state]);
    onSaved();
  };
  const review = useSubmit(form, async (input) => setSheet({ name: "publish", input }));
  const publish = useSubmit(form, saveAs("published"));
  const saveDraft = useSubmit(form, saveAs("draft"));
  const archive = useSubmit(form, saveAs("archived"));
  // A colleague may have taken it down since, and saving must then not look harmless.
  const isPublished = latest?.status === "published";
  const askIfPublished = (onConfirm: () => void) => () =>
    isPublished ? setSheet({ name: "withdraw", onConfirm }) : onConfirm();

  const footer = (
    <ButtonRow>
      <Button look="outlined" label={words.preview} onPress={() => setSheet({ name: "preview" })} />
      <Button
        label={isPublished ? words.saveChanges : words.publish}
        busy={busy}
        onPress={review}
      />
    </ButtonRow>
  );
  return (
    <Screen title={stored ? words.editPost : words.newPost} footer={footer}>
      <ContentFields control={form.control} isStored={stored !== undefined} />
      <PublishingFields control={form.control} isLive={isLive} />
      <ButtonRow>
        <Button
          look="outlined"
          label={latest && latest.status !== "draft" ? words.unpublish : words.saveDraft}
          disabled={busy}
          onPress={askIfPublished(saveDraft)}
        />
        {latest && latest.status !== "archived" && (
          <Button
            look="outlined"
            label={words.archive}
            disabled={busy}
            onPress={askIfPublished(archive)}
          />
        )}
      </ButtonRow>
      <UnsentNotice form={form} busy={busy} />
      {sheet?.name === "preview" && (
        <PreviewSheet values={form.getValues()} stored={stored} onClose={close} />
      )}
      {sheet?.name === "publish" && (
        <PublishSheet
          {...{ stored, isLive, busy }}
          input={sheet.input}
          notifies={form.getValues(isLive ? "notifyAgain" : "notify")}
          onConfirm={publish}
          onClose={close}
        />
      )}
      {sheet?.name === "withdraw" && (
        <ConfirmSheet
          isDangerous
          title={words.withdrawTitle}
          confirmLabel={words.withdrawConfirm}
          busy={busy}
          onConfirm={sheet.onConfirm}
          onClose={close}
        >
          <AppText>{words.withdrawHint}</AppText>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
