import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = Record<"Feed" | "Favourites" | "Forms" | "Inbox" | "Me", undefined>;

/** Params are strings, because each is also part of a link. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PostDetail: { id: string };
  SignIn: undefined;
  Register: undefined;
  Verify: undefined;
  ForgotPassword: undefined;
  Setup: { token: string };
  FormFill: { id: string };
  Authorizations: undefined;
  Authorization: { id: string };
  Support: undefined;
  NewTicket: undefined;
  Ticket: { id: string };
  Console: undefined;
  AlertList: undefined;
  AlertEditor: undefined;
  AlertControl: { id: string };
  PostList: undefined;
  PostEditor: { id?: string } | undefined;
  NoticeComposer: undefined;
  People: undefined;
  Groups: undefined;
  NationSettings: undefined;
  FormList: undefined;
  FormBuilder: { id?: string } | undefined;
  Submissions: { formId: string };
  SubmissionReview: { id: string };
  SentRequests: undefined;
  RequestSender: undefined;
  TicketDesk: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}

/** For moving between screens from outside one, as after a notification tap. */
export const navigator = createNavigationContainerRef<StackParams>();
