import type { Role, User } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { itemsOf } from "../api/paged";
import { usePeopleSearch } from "../hooks/usePeopleSearch";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import type { BoundField } from "./Bound";
import { Button } from "./Button";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { LinkCard } from "./LinkCard";
import { NotLoaded } from "./NotLoaded";
import { ShowMoreButton } from "./ShowMoreButton";

const words = strings.office.people;

interface PersonSheetProps {
  title: string;
  role?: Role;
  onChoose: (person: User) => void;
  onClose: () => void;
}

function PersonSheet({ role, onChoose, ...sheet }: PersonSheetProps): ReactElement {
  const { searchField, query } = usePeopleSearch(role);
  const people = itemsOf(query.data);
  return (
    <BottomSheet {...sheet}>
      {searchField}
      {!query.data && <NotLoaded query={query} />}
      {query.data && people.length === 0 && <AppText>{words.noneFoundHint}</AppText>}
      {people.map((person) => (
        <LinkCard
          key={person.id}
          title={person.name}
          detail={person.email}
          onPress={() => onChoose(person)}
        />
      ))}
      <ShowMoreButton query={query} />
    </BottomSheet>
  );
}

export type Person = Pick<User, "id" | "name" | "email">;

interface PersonFieldProps extends FieldProps<string | null> {
  role?: Role;
  /** For a form that keeps the chosen person's name too, as a draft must. */
  kept?: BoundField<Person | null>;
}

/** Searches the directory for one person, of `role` if given. Its value is their id. */
export function PersonField(props: PersonFieldProps): ReactElement {
  const { value, onChange, role, disabled, kept, ...frame } = props;
  const [isOpen, setOpen] = useState(false);
  const own = useState<Person | null>(null);
  const [person, setPerson] = kept ? [kept.value, kept.onChange] : own;
  const action = value ? strings.support.changePerson : strings.support.choosePerson;

  function choose({ id, name, email }: User): void {
    setPerson({ id, name, email });
    setOpen(false);
    onChange(id);
  }

  return (
    <FieldFrame {...frame}>
      {person?.id === value && (
        <View style={shared.card}>
          <AppText variant="strong">{person.name}</AppText>
          <AppText variant="small" tone="secondary">
            {person.email}
          </AppText>
        </View>
      )}
      <Button
        look="outlined"
        icon="user"
        label={action}
        spokenLabel={strings.media.actionFor(action, frame.label)}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PersonSheet
          title={frame.label}
          role={role}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
