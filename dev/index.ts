import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createAppRuntime } from "@/store/createAppRuntime";

import { createPreviewServices } from "./preview/createPreviewServices";
import { DesktopFrame } from "./preview/DesktopFrame";
import { PhoneScreen } from "./preview/PhoneScreen";

const MIN_DESKTOP_WIDTH = 900;

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:8000";

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  // The frame loads this entry again in an iframe, whose window has the size of a phone.
  registerRootComponent(() => createElement(DesktopFrame, { apiUrl }));
} else {
  const fakes = createPreviewServices(apiUrl);
  const { services, store } = createAppRuntime(apiUrl, fakes);
  registerRootComponent(() => createElement(PhoneScreen, { fakes, services, store }));
}
