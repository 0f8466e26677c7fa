import { requestPushPermission, selectPushPermission } from "@/features/push/state";
import { useLinks } from "@/hooks/useLinks";
import { useServices } from "@/hooks/useServices";
import type { PushPermission } from "@/services/device/PushService";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface PermissionBannerViewModel {
  permission: PushPermission;
  requestPermission: () => void;
  openSystemSettings: () => void;
}

export function usePermissionBannerViewModel(): PermissionBannerViewModel {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { openSystemSettings } = useLinks();
  const permission = useAppSelector(selectPushPermission);

  return {
    permission,
    openSystemSettings,
    requestPermission() {
      dispatch(requestPushPermission()).catch(crashReporter.recordError);
    },
  };
}
