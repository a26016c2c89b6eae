import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { styles } from "../../components/CardList.styles";
import { LinkCard } from "../../components/LinkCard";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";

export function AuthorizationsLink(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <View style={[shared.column, styles.cell]}>
      <LinkCard
        icon="file-signature"
        title={strings.forms.authorizations}
        detail={strings.forms.authorizationsHint}
        onPress={() => navigate("Authorizations")}
      />
    </View>
  );
}
