import { useQuery } from "@tanstack/react-query";
import type { DocumentRequest } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { hasStatus } from "../../api/failure";
import { requestQuery } from "../../api/requests";
import { AppText } from "../../components/AppText";
import { AttachmentView } from "../../components/AttachmentView";
import { Notice } from "../../components/Notice";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { PillRow } from "../../components/PillRow";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { useOwner } from "../../store/session";
import { shared } from "../../styles/shared";
import { requestPills } from "../../utils/supportPills";
import { formatMoment } from "../../utils/when";
import { AnswerButtons } from "./AnswerButtons";

const { requests: words, deletedAccount } = strings.support;

function Outcome({ request }: { request: DocumentRequest }): ReactElement {
  const clock = useClock();
  const { recipientName, respondedAt, reason, correctionText } = request;
  if (!respondedAt) return <Notice icon="clock" text={words.waitingFor(recipientName)} />;
  const explanation = reason ?? correctionText;
  return (
    <Notice icon="lock" text={words.answered(recipientName, formatMoment(respondedAt, clock))}>
      {explanation ? (
        <View>
          <AppText variant="strong">{reason ? words.reason : words.correctionText}</AppText>
          <AppText selectable>{explanation}</AppText>
        </View>
      ) : null}
    </Notice>
  );
}

export function AuthorizationScreen({ route }: ScreenProps<"Authorization">): ReactElement {
  const clock = useClock();
  const readerId = useOwner();
  const query = useQuery(requestQuery(route.params.id));
  const request = query.data;
  if (!request || hasStatus(query.error, 403, 404))
    return <NotLoadedScreen title={words.one} query={query} />;
  const canAnswer = request.status === "pending" && request.recipientUserId === readerId;
  return (
    <Screen
      title={words.one}
      footer={canAnswer && <AnswerButtons key={request.id} request={request} />}
    >
      <View style={shared.tightStack}>
        <PillRow pills={requestPills(request)} />
        <AppText level={2} variant="title">
          {request.title}
        </AppText>
        <AppText variant="small" tone="secondary">
          {words.from(request.senderName ?? deletedAccount, formatMoment(request.createdAt, clock))}
        </AppText>
      </View>
      {canAnswer ? <AppText>{words.howToAnswer}</AppText> : <Outcome request={request} />}
      <AttachmentView mediaKey={request.documentKey} label={words.document} />
    </Screen>
  );
}
