import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { alertsQuery } from "../../api/feed";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { strings } from "../../i18n/en";
import { startOf, titleAt } from "../../utils/alertStarts";

const words = strings.sending.editor;

/** An evacuation alert and its order are one subject. */
const subjectOf = (title: string): unknown => startOf(titleAt("emergency", title));

interface AlreadyInEffectProps {
  title: string;
  onOpen: (id: string) => void;
}

/** Any emergency, and any alert on the same subject: a second alert would leave the first one's advice up. */
export function AlreadyInEffect({ title, onOpen }: AlreadyInEffectProps): ReactElement | null {
  const subject = subjectOf(title);
  const rivals = useQuery(alertsQuery).data?.filter(
    (post) =>
      post.alert?.ending === null &&
      (post.alert.severity === "emergency" || (subject && subjectOf(post.title) === subject)),
  );
  if (!rivals?.length) return null;
  return (
    <Notice tone="caution" icon="broadcast-tower" text={words.alreadyInEffect}>
      {rivals.map((post) => (
        <Button
          key={post.id}
          look="outlined"
          label={words.updateInstead(post.title)}
          onPress={() => onOpen(post.id)}
        />
      ))}
    </Notice>
  );
}
