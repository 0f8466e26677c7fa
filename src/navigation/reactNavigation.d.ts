import type { RootStackParamList } from "./types";

// Types useNavigation() throughout the app.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges.
    interface RootParamList extends RootStackParamList {}
  }
}
