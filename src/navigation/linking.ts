import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "./types";

/** Opens watchpost://messages/42. Other URLs, such as the share extension's, match no screen. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["watchpost://"],
  config: {
    initialRouteName: "Tabs",
    screens: { MessageDetail: "messages/:messageId(\\d+)" },
  },
};
