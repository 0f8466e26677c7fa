import type { FakeNetworkService } from "@dev/fakes/fakeNetworkService";

/** Makes the app's HTTP requests fail as they do in airplane mode while the type is "none". */
export function failRequestsWhileOffline(network: FakeNetworkService): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (network.getCurrentNetworkType() === "none") {
        this.dispatchEvent(new ProgressEvent("error"));
      } else {
        super.send(body);
      }
    }
  };
}
