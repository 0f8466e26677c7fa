import { render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/App";

import type { TestServices } from "./createTestServices";
import {
  type SignedInOptions,
  startSignedInStore,
  startTestStore,
  type TestStore,
} from "./startTestStore";

async function renderStore<Store extends TestStore>(testStore: Store): Promise<Store> {
  await render(
    <SafeAreaProvider>
      <App services={testStore.services} store={testStore.store} />
    </SafeAreaProvider>,
  );
  return testStore;
}

/** Launches and renders the whole app, in whichever state services has stored. */
export async function renderApp(services?: TestServices) {
  return renderStore(await startTestStore(services));
}

export async function renderSignedInApp(options?: SignedInOptions) {
  const testStore = await renderStore(await startSignedInStore(options));
  await screen.findByTestId("tab-Inbox", { includeHiddenElements: true });
  return testStore;
}
