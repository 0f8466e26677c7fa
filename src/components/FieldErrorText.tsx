import type { ReactElement } from "react";

import { LiveRegion } from "./LiveRegion";
import { Text } from "./Text";

export function FieldErrorText({ children }: { children: string }): ReactElement {
  return (
    <LiveRegion announcement={children}>
      <Text variant="caption" color="critical">
        {children}
      </Text>
    </LiveRegion>
  );
}
