export interface OrientationService {
  allowRotation(): Promise<void>;
  lockPortrait(): Promise<void>;
}
