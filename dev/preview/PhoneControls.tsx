import { type ReactElement, useSyncExternalStore } from "react";

import type { PreviewServices } from "./createPreviewServices";
import { SelectControl } from "./SelectControl";
import { UploadControls } from "./UploadControls";

export function PhoneControls({ fakes }: { fakes: PreviewServices }): ReactElement {
  const { network, appLifecycle, push, uploads } = fakes;
  const networkType = useSyncExternalStore(
    network.onNetworkTypeChange,
    network.getCurrentNetworkType,
  );
  const isActive = useSyncExternalStore(appLifecycle.onActivityChange, appLifecycle.isActive);
  const pushPermission = useSyncExternalStore(push.subscribe, push.getCurrentPermission);

  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <SelectControl
          label="Network"
          options={{ wifi: "Wi-Fi", cellular: "Mobile data", none: "Airplane mode" }}
          value={networkType}
          onChange={network.setNetworkType}
        />
        <SelectControl
          label="App state"
          options={{ active: "Foreground", background: "Phone locked" }}
          value={isActive ? "active" : "background"}
          onChange={(appState) => appLifecycle.setActive(appState === "active")}
        />
        <SelectControl
          label="Push permission"
          options={{ undetermined: "Not asked", granted: "Granted", denied: "Denied" }}
          value={pushPermission}
          onChange={push.setPermission}
        />
      </fieldset>
      <UploadControls uploads={uploads} />
    </>
  );
}
