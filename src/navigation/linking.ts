import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { RootStackParamList } from "./types";

/** Opens watchpost://messages/42. Other URLs, such as the share extension's, match no screen. */
export function createLinkingOptions(): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL("")],
    config: {
      initialRouteName: "Tabs",
      screens: { MessageDetail: "messages/:messageId(\\d+)" },
    },
  };
}
