import { useQuery } from "@tanstack/react-query";
import type { Post, PostInput } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { reachQuery } from "../../api/reach";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { NotLoaded } from "../../components/NotLoaded";
import { useClock } from "../../context/ClockProvider";
import { useAudienceNames } from "../../hooks/useAudienceNames";
import { strings } from "../../i18n/en";
import { stateOf } from "../../utils/postState";
import { formatMoment } from "../../utils/when";

const words = strings.editor.confirm;

interface PublishSheetProps {
  input: PostInput;
  stored?: Post;
  isLive: boolean;
  notifies: boolean;
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Says what publishing will do. It can be confirmed only once the server has counted the audience. */
export function PublishSheet(props: PublishSheetProps): ReactElement {
  const { input, stored, isLive, notifies, ...sheet } = props;
  const promise = stored?.publishAt && !isLive ? words.notifiesOnce : words.notifies;
  const { audienceGroupIds, publishAt } = input;
  const query = useQuery({ ...reachQuery(audienceGroupIds), gcTime: 0 });
  const names = useAudienceNames(audienceGroupIds).join(", ");
  const clock = useClock();
  if (!query.data) {
    return (
      <BottomSheet title={words.title} onClose={sheet.onClose}>
        <NotLoaded query={query} whenOffline={strings.editor.cannotPublish} />
      </BottomSheet>
    );
  }
  const { accounts, accountsLeftOut, currentPin } = query.data;
  const isPublic = audienceGroupIds.length === 0;
  const isLater = stateOf({ status: "published", publishAt }, clock.now) === "scheduled";
  const nowLabel = isLive ? words.changes : words.now;
  return (
    <ConfirmSheet {...sheet} title={words.title} confirmLabel={isLater ? words.later : nowLabel}>
      <AppText variant="strong">
        {isPublic ? words.everyone(accounts) : words.groups(names, accounts)}
      </AppText>
      {!isPublic && <AppText>{words.leftOut(accountsLeftOut)}</AppText>}
      {!isPublic && accounts === 0 && <Notice tone="caution" text={words.nobody} />}
      {publishAt && (
        <AppText>
          {(isLater ? words.goesLive : words.dated)(formatMoment(publishAt, clock))}
        </AppText>
      )}
      {input.pinned && currentPin && currentPin.id !== stored?.id && (
        <Notice tone="caution" icon="thumbtack" text={words.displaces(currentPin.title)} />
      )}
      <AppText tone="secondary">{notifies ? promise : words.silent}</AppText>
    </ConfirmSheet>
  );
}
