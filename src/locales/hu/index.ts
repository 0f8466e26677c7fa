import auth from "./auth.json";
import common from "./common.json";
import detail from "./detail.json";
import events from "./events.json";
import inbox from "./inbox.json";
import push from "./push.json";
import settings from "./settings.json";
import uploads from "./uploads.json";

export const hu = { auth, common, detail, events, inbox, push, settings, uploads };
