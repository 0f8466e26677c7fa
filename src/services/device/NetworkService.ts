import type { Unsubscribe } from "@/services/Unsubscribe";

export type NetworkType = "wifi" | "cellular" | "none";

export interface NetworkService {
  getNetworkType(): Promise<NetworkType>;
  /** Not debounced: a handover between networks briefly reports "none". */
  onNetworkTypeChange(listener: (networkType: NetworkType) => void): Unsubscribe;
}
