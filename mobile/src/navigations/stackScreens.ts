import type { FunctionComponent } from "react";
import { PostDetailScreen } from "../screens/PostDetailScreen/PostDetailScreen";
import { SignInScreen } from "../screens/SignInScreen/SignInScreen";
import { late } from "./late";
import type { StackParams } from "./routes";
import type { Needs } from "./ScreenGate";

interface StackScreen {
  path: string;
  needs: Needs;
  component: FunctionComponent<never>;
}

export const STACK_SCREENS: Record<Exclude<keyof StackParams, "Tabs">, StackScreen> = {
  PostDetail: { path: "posts/:id", needs: "anyone", component: PostDetailScreen },
  SignIn: { path: "sign-in", needs: "anyone", component: SignInScreen },
  Register: { path: "register", needs: "anyone", component: late("RegisterScreen") },
  Verify: { path: "verify", needs: "anyone", component: late("VerifyScreen") },
  ForgotPassword: {
    path: "forgot-password",
    needs: "anyone",
    component: late("ForgotPasswordScreen"),
  },
  Setup: { path: "setup", needs: "anyone", component: late("SetupScreen") },
  FormFill: { path: "forms/:id", needs: "account", component: late("FormFillScreen") },
  Authorizations: {
    path: "authorizations",
    needs: "account",
    component: late("AuthorizationsScreen"),
  },
  Authorization: {
    path: "authorizations/:id",
    needs: "account",
    component: late("AuthorizationScreen"),
  },
  Support: { path: "support", needs: "account", component: late("SupportScreen") },
  NewTicket: { path: "support/new", needs: "account", component: late("NewTicketScreen") },
  Ticket: { path: "support/:id", needs: "account", component: late("TicketScreen") },
  Console: { path: "console", needs: "support", component: late("ConsoleScreen") },
  AlertList: { path: "console/alerts", needs: "admin", component: late("AlertListScreen") },
  AlertEditor: { path: "console/alerts/new", needs: "admin", component: late("AlertEditorScreen") },
  AlertControl: {
    path: "console/alerts/:id",
    needs: "admin",
    component: late("AlertControlScreen"),
  },
  PostList: { path: "console/posts", needs: "admin", component: late("PostListScreen") },
  PostEditor: { path: "console/post/:id?", needs: "admin", component: late("PostEditorScreen") },
  NoticeComposer: {
    path: "console/notice",
    needs: "admin",
    component: late("NoticeComposerScreen"),
  },
  People: { path: "console/people", needs: "admin", component: late("PeopleScreen") },
  Groups: { path: "console/groups", needs: "admin", component: late("GroupsScreen") },
  NationSettings: {
    path: "console/settings",
    needs: "admin",
    component: late("NationSettingsScreen"),
  },
  FormList: { path: "console/forms", needs: "admin", component: late("FormListScreen") },
  FormBuilder: { path: "console/form/:id?", needs: "admin", component: late("FormBuilderScreen") },
  Submissions: {
    path: "console/forms/:formId/submissions",
    needs: "admin",
    component: late("SubmissionsScreen"),
  },
  SubmissionReview: {
    path: "console/submissions/:id",
    needs: "admin",
    component: late("SubmissionReviewScreen"),
  },
  SentRequests: { path: "console/requests", needs: "admin", component: late("SentRequestsScreen") },
  RequestSender: {
    path: "console/requests/new",
    needs: "admin",
    component: late("RequestSenderScreen"),
  },
  TicketDesk: { path: "console/tickets", needs: "support", component: late("TicketDeskScreen") },
};
