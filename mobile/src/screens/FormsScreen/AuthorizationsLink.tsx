import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { itemsOf } from "../../api/paged";
import { receivedRequestsQuery } from "../../api/requests";
import { LinkCard } from "../../components/LinkCard";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";

export function AuthorizationsLink(): ReactElement {
  const { navigate } = useNavigation();
  const pending = useInfiniteQuery(receivedRequestsQuery("pending"));
  const count = itemsOf(pending.data).length;
  const label = strings.forms.toAnswer(count, pending.hasNextPage);
  return (
    <View style={[shared.column, shared.inset]}>
      <LinkCard
        icon="file-signature"
        title={strings.forms.authorizations}
        detail={strings.forms.authorizationsHint}
        pills={count > 0 ? [{ label, tone: "caution" }] : []}
        onPress={() => navigate("Authorizations")}
      />
    </View>
  );
}
