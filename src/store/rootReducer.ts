import { combineReducers } from "@reduxjs/toolkit";

import { authReducers } from "@/features/auth/state";
import { connectivityReducers } from "@/features/connectivity/state";
import { messagesReducers } from "@/features/messages/state";
import { pushReducers } from "@/features/push/state";
import { settingsReducers } from "@/features/settings/state";
import { sitesReducers } from "@/features/sites/state";
import { uploadsReducers } from "@/features/uploads/state";

export const rootReducer = combineReducers({
  ...authReducers,
  ...connectivityReducers,
  ...settingsReducers,
  ...sitesReducers,
  ...pushReducers,
  ...messagesReducers,
  ...uploadsReducers,
});
