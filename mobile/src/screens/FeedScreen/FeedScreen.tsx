import { useQuery } from "@tanstack/react-query";
import { CATEGORIES, type Category, MAX_SEARCH_LENGTH } from "@tribal-news/contract";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { alertsQuery, type FeedFilter } from "../../api/feed";
import { AlertStrip } from "../../components/AlertStrip";
import { ChipRow } from "../../components/ChipRow";
import { RoundButton } from "../../components/RoundButton";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { TopTabBar } from "../../components/TopTabBar";
import { useClock } from "../../context/ClockProvider";
import { useCommunity } from "../../hooks/useCommunity";
import { useSettledValue } from "../../hooks/useSettledValue";
import { strings } from "../../i18n/en";
import { useIsOffline } from "../../store/connection";
import { shared } from "../../styles/shared";
import { formatAgo } from "../../utils/when";
import { FeedList } from "./FeedList";
import { styles } from "./FeedScreen.styles";

const { feed, common } = strings;

const CHIPS = [
  { label: feed.all, value: undefined },
  ...CATEGORIES.map((value) => ({ label: feed.chips[value], value })),
];
const SECOND_VIEWS: Partial<Record<Category, FeedFilter["view"]>> = {
  event: "upcoming",
  job: "open",
};

export function FeedScreen(): ReactElement {
  const [{ category, view }, setChoice] = useState<FeedFilter>({});
  const [typed, setTyped] = useState<string | null>(null);
  const isSearching = typed !== null;
  const words = typed?.trim() ?? "";
  const isTooLong = words.length > MAX_SEARCH_LENGTH;
  const q = useSettledValue(isTooLong ? "" : words);
  const filter = useMemo(() => (q ? { category, q } : { category, view }), [category, view, q]);
  const secondView = category && !q ? SECOND_VIEWS[category] : undefined;

  const clock = useClock();
  const checkedAt = useQuery(alertsQuery).dataUpdatedAt;
  const isOffline = useIsOffline();

  const header = (
    <>
      {/* Above a keyboard, a few alerts would hide every match. */}
      {!q && <AlertStrip />}
      <ChipRow
        label={feed.categories}
        choices={CHIPS}
        value={category}
        onChange={(chosen) => setChoice({ category: chosen })}
      />
      {secondView && (
        <TopTabBar
          label={feed.order}
          choices={[
            { label: feed.views.newest, value: undefined },
            { label: feed.views[secondView], value: secondView },
          ]}
          value={view}
          onChange={(chosen) => setChoice({ category, view: chosen })}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="list"
      title={useCommunity()?.name ?? common.appName}
      subtitle={checkedAt > 0 && !isOffline ? feed.updated(formatAgo(checkedAt, clock)) : undefined}
      actions={
        <RoundButton
          icon={isSearching ? "times" : "search"}
          label={isSearching ? feed.closeSearch : feed.search}
          onPress={() => setTyped(isSearching ? null : "")}
        />
      }
    >
      {isSearching && (
        <View style={styles.searchBand}>
          <View style={[shared.column, shared.inset]}>
            <TextField
              autoFocus
              hidesLabel
              autoCorrect={false}
              autoCapitalize="none"
              inputMode="search"
              label={feed.searchPosts}
              placeholder={feed.searchPosts}
              error={isTooLong ? feed.searchTooLong(MAX_SEARCH_LENGTH) : undefined}
              value={typed}
              onChange={setTyped}
            />
          </View>
        </View>
      )}
      <View style={shared.fill}>
        <FeedList filter={filter} header={header} />
      </View>
    </Screen>
  );
}
