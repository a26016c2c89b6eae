import type { Post } from "@tribal-news/contract";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Photo } from "../../components/Photo";
import { Touchable } from "../../components/Touchable";
import { useClock } from "../../context/ClockProvider";
import { Pager } from "../../device/Pager";
import { textScale } from "../../device/typefaces";
import { useCardPhotoWidth } from "../../hooks/useCardPhotoWidth";
import { strings } from "../../i18n/en";
import { navigator } from "../../navigations/routes";
import { shared } from "../../styles/shared";
import { colours } from "../../styles/tokens";
import { postPills } from "../../utils/postPills";
import { gistOf } from "../../utils/postWords";
import { dotted } from "../../utils/text";
import { styles } from "./FeaturedCarousel.styles";

const HEIGHT = 180 * Math.max(1, textScale);
const { feed } = strings;

function Slide({ post }: { post: Post }): ReactElement {
  const clock = useClock();
  const kind = feed.featuredAs(dotted(...postPills(post, clock).map(({ label }) => label)));
  const gist = gistOf(post, clock);
  const photoWidth = useCardPhotoWidth();
  const [picture] = post.images;
  return (
    <Touchable
      role="link"
      label={[post.title, kind, ...gist].join(". ")}
      onPress={() => navigator.navigate("PostDetail", { id: post.id })}
      style={styles.slide}
    >
      {picture && <Photo picture={picture} width={photoWidth} style={StyleSheet.absoluteFill} />}
      <LinearGradient
        colors={[colours.clear, colours.scrim, colours.shade]}
        locations={[0, 0.3, 1]}
        style={styles.caption}
      >
        <View style={styles.kind}>
          {post.audienceNames.length > 0 && <Icon name="lock" size={12} tone="onBrand" />}
          <AppText variant="caption" tone="onBrand" style={shared.shrink}>
            {kind}
          </AppText>
        </View>
        <AppText variant="heading" tone="onBrand" numberOfLines={3}>
          {post.title}
        </AppText>
        <AppText variant="small" tone="onBrand" numberOfLines={2}>
          {[gist[0], dotted(...gist.slice(1))].join("\n").trim()}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

/** It never moves by itself. */
export function FeaturedCarousel({ posts }: { posts: Post[] }): ReactElement {
  const [chosen, setChosen] = useState(0);
  const index = Math.min(chosen, posts.length - 1);
  const pages = posts.map((post) => <Slide key={post.id} post={post} />);

  function stepper(step: number, icon: IconName): ReactElement {
    const target = (index + step + posts.length) % posts.length;
    return (
      <Touchable
        label={feed.showFeatured(target + 1, posts.length)}
        onPress={() => setChosen(target)}
        style={styles.stepper}
      >
        <Icon name={icon} size={14} />
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={feed.featured}>
      <Pager pages={pages} index={index} onIndexChange={setChosen} height={HEIGHT} />
      {posts.length > 1 && (
        <View style={styles.dots}>
          {stepper(-1, "chevron-left")}
          {posts.map((post, position) => (
            <View key={post.id} style={[styles.dot, position === index && styles.chosenDot]} />
          ))}
          {stepper(1, "chevron-right")}
        </View>
      )}
    </View>
  );
}
