import { useQuery } from "@tanstack/react-query";
import type { Group } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { groupsQuery } from "../../api/groups";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { LinkCard } from "../../components/LinkCard";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import { dotted } from "../../utils/text";
import { GroupSheet } from "./GroupSheet";

const words = strings.office.groups;

export function GroupsScreen(): ReactElement {
  const query = useQuery(groupsQuery);
  const [editing, setEditing] = useState<{ group?: Group } | null>(null);
  return (
    <Screen
      layout="list"
      title={words.title}
      footer={<Button icon="plus" label={words.add} onPress={() => setEditing({})} />}
    >
      <CardList
        query={query}
        items={query.data ?? []}
        empty={{ icon: "users", title: words.none }}
        renderCard={(group) => (
          <LinkCard
            title={group.name}
            detail={dotted(
              words.members(group.memberCount),
              group.builtIn && words.builtIn,
              group.description,
            )}
            onPress={() => setEditing({ group })}
          />
        )}
      />
      {editing && <GroupSheet group={editing.group} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
