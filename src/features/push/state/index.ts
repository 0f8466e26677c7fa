import type { PersistedSlice } from "@/store/types";

import { preferencesSlice, type PreferencesState } from "./preferencesSlice";
import { pushSlice } from "./pushSlice";
import { snoozesSlice, type SnoozesState } from "./snoozesSlice";

export { requestPushPermission, sendTestPush } from "./deviceThunks";
export { selectPreferences, selectPreferencesStatus } from "./preferencesSlice";
export { loadPreferences, setEventTypeEnabled, setPushEnabled } from "./preferencesThunks";
export { selectIsPushUnavailable } from "./pushSelectors";
export {
  messageClosed,
  pushReceived,
  selectPushPermission,
  selectTappedMessageId,
  tappedMessageOpened,
} from "./pushSlice";
export { selectActiveSnoozes } from "./snoozesSlice";
export { endSnooze, loadSnoozes, snoozeCamera } from "./snoozeThunks";
export { startPush } from "./startPush";

const persistedPreferences: PersistedSlice<PreferencesState, Pick<PreferencesState, "saved">> = {
  version: 1,
  toStored: ({ saved }) => ({ saved }),
  fromStored: (stored) => ({ ...preferencesSlice.getInitialState(), ...stored }),
};

const persistedSnoozes: PersistedSlice<SnoozesState, SnoozesState> = {
  version: 1,
  toStored: (state) => state,
  fromStored: (stored) => stored,
};

export const pushReducers = {
  push: pushSlice.reducer,
  pushPreferences: preferencesSlice.reducer,
  snoozes: snoozesSlice.reducer,
};
export const pushPersistence = { pushPreferences: persistedPreferences, snoozes: persistedSnoozes };
