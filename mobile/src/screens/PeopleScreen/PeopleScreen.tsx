import type { Group, User } from "@tribal-news/contract";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { itemsOf } from "../../api/paged";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { CardList } from "../../components/CardList";
import { Screen } from "../../components/Screen";
import { usePeopleSearch } from "../../hooks/usePeopleSearch";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { showToast } from "../../utils/toast";
import { AccessSheet } from "./AccessSheet";
import { AddToGroupSheet } from "./AddToGroupSheet";
import { styles } from "./PeopleScreen.styles";
import { PersonCard } from "./PersonCard";

const words = strings.office.people;

export function PeopleScreen(): ReactElement {
  const { searchField, query } = usePeopleSearch();
  const [editing, setEditing] = useState<User | null>(null);
  // Null unless several people are being chosen. The choice lasts across searches.
  const [chosen, setChosen] = useState<string[] | null>(null);
  const [isAdding, setAdding] = useState(false);
  const [addedTo, setAddedTo] = useState<Group | null>(null);
  // After the sheet has gone, since a toast shown over a sheet leaves with it.
  useEffect(() => {
    if (addedTo) showToast(words.added(addedTo.name));
  }, [addedTo]);

  function tap(person: User): void {
    if (!chosen) return setEditing(person);
    const others = chosen.filter((id) => id !== person.id);
    setChosen(others.length < chosen.length ? others : [...chosen, person.id]);
  }

  function finishAdding(group: Group): void {
    setAddedTo(group);
    setAdding(false);
    setChosen(null);
  }

  const footer = chosen ? (
    <ButtonRow>
      <Button look="outlined" label={strings.common.cancel} onPress={() => setChosen(null)} />
      <Button
        label={words.next(chosen.length)}
        disabled={chosen.length === 0}
        onPress={() => setAdding(true)}
      />
    </ButtonRow>
  ) : (
    <Button look="outlined" label={words.addSeveral} onPress={() => setChosen([])} />
  );

  return (
    <Screen layout="list" title={words.title} footer={footer}>
      <CardList
        query={query}
        items={itemsOf(query.data)}
        header={<View style={[shared.column, styles.search]}>{searchField}</View>}
        empty={{ icon: "user", title: words.noneFound, hint: words.noneFoundHint }}
        renderCard={(person) => (
          <PersonCard
            person={person}
            isChosen={chosen?.includes(person.id)}
            onPress={() => tap(person)}
          />
        )}
      />
      {editing && <AccessSheet person={editing} onClose={() => setEditing(null)} />}
      {chosen && isAdding && (
        <AddToGroupSheet userIds={chosen} onAdded={finishAdding} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}
