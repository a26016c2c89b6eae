import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { serverStatusQuery } from "../../api/community";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useCommunity } from "../../hooks/useCommunity";
import { strings } from "../../i18n/en";
import { navigator } from "../../navigations/routes";

const { console: words, nation } = strings.office;

export function ServerWarnings(): ReactElement {
  const status = useQuery(serverStatusQuery).data;
  return (
    <>
      {useCommunity()?.timeZoneConfirmed === false && (
        <Notice tone="caution" icon="clock" text={nation.confirmZone}>
          <Button
            look="outlined"
            label={nation.timeZone}
            onPress={() => navigator.navigate("NationSettings")}
          />
        </Notice>
      )}
      {status?.mailDelivers === false && (
        <Notice tone="caution" icon="envelope" text={words.noMail} />
      )}
      {status?.mailDelayed && <Notice tone="caution" icon="envelope" text={words.mailDelayed} />}
    </>
  );
}
