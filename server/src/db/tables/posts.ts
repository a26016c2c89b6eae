import type { Category, PostKind, PostStatus } from "@tribal-news/contract";
import type { Millis } from "../columns";

export interface PostTables {
  posts: {
    id: string;
    category: Category;
    kind: PostKind;
    title: string;
    body: string;
    status: PostStatus;
    publishAt: Millis | null;
    authorId: string | null;
  };
  postAudiences: { postId: string; audienceKey: string };
}
