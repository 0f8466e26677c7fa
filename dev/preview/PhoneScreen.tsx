import type { ReactElement } from "react";
import { createPortal } from "react-dom";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { App, type AppProps } from "@/App";
import { Icon } from "@/components/Icon";

import type { PreviewServices } from "./createPreviewServices";
import { CONTROLS_ELEMENT_ID } from "./DesktopFrame";
import { PhoneControls } from "./PhoneControls";
import { SystemNotifications } from "./SystemNotifications";

const PORTRAIT_INSETS = { top: 48, right: 0, bottom: 30, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 48, bottom: 20, left: 48 };

interface PhoneScreenProps extends AppProps {
  fakes: PreviewServices;
}

/** The app with what the operating system adds: safe areas, status bar and notifications. */
export function PhoneScreen({ fakes, ...appProps }: PhoneScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const sidePanel = window.parent.document.getElementById(CONTROLS_ELEMENT_ID);
  const controls = <PhoneControls fakes={fakes} />;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height > width ? PORTRAIT_INSETS : LANDSCAPE_INSETS}>
        <App {...appProps} />
        {createPortal(
          <>
            <div className="status-bar" aria-hidden>
              <span>9:41</span>
              <Icon name="signal-cellular-3" size={16} color="onHeader" />
              <Icon name="wifi" size={16} color="onHeader" />
              <Icon name="battery" size={16} color="onHeader" />
            </div>
            <SystemNotifications push={fakes.push} appLifecycle={fakes.appLifecycle} />
            {/* A phone-sized window has no side panel. End-to-end tests open this dialog. */}
            {!sidePanel && <dialog id={CONTROLS_ELEMENT_ID}>{controls}</dialog>}
          </>,
          document.body,
        )}
        {sidePanel && createPortal(controls, sidePanel)}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
