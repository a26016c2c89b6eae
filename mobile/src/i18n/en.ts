import { common } from "./areas/common";
import { formats } from "./areas/formats";
import { feed } from "./areas/feed";
import { accounts } from "./areas/accounts";
import { office } from "./areas/office";
import { alerts } from "./areas/alerts";
import { inbox } from "./areas/inbox";
import { media } from "./areas/media";
import { forms } from "./areas/forms";
import { editor } from "./areas/editor";
import { sending } from "./areas/sending";
import { support } from "./areas/support";

export const strings = {
  common,
  formats,
  feed,
  accounts,
  office,
  alerts,
  inbox,
  media,
  forms,
  editor,
  sending,
  support,
};
