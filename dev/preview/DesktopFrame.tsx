import type { ReactElement } from "react";

export const CONTROLS_ELEMENT_ID = "preview-controls";

/** The page around the phone. The app in the iframe renders its controls into the side panel. */
export function DesktopFrame({ apiUrl }: { apiUrl: string }): ReactElement {
  return (
    <main className="desktop">
      <iframe className="phone" title="Phone" src="/" />
      <aside className="panel">
        <h1>Watchpost preview</h1>
        <p>
          The phone’s services are fakes, set below. Send camera events from the{" "}
          <a href={`${apiUrl}/dev`} target="_blank" rel="noreferrer">
            simulator
          </a>
          .
        </p>
        <div id={CONTROLS_ELEMENT_ID} />
      </aside>
    </main>
  );
}
