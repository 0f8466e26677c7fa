import type { Unsubscribe } from "@/services/Unsubscribe";

export interface AppLifecycleService {
  /** False while the app is in the background or the phone is locked. */
  isActive(): boolean;
  onActivityChange(listener: (isActive: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}
