import { selectLanguage } from "@/features/settings/state";
import { i18n } from "@/locales/i18n";
import type { Device, TestPushResult } from "@/services/api/schema";
import type { PushPermission } from "@/services/device/PushService";
import type { AppThunk } from "@/store/types";

import { deviceRegistered, permissionChanged } from "./pushSlice";

export function configureChannels(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { push }) => {
    const t = i18n.getFixedT(selectLanguage(getState()), "push");
    return push.configureChannels({
      critical: t("channels.critical"),
      warning: t("channels.warning"),
      info: t("channels.info"),
    });
  };
}

export function readPushPermission(): AppThunk<Promise<PushPermission>> {
  return async (dispatch, _getState, { push }) => {
    const permission = await push.getPermission();
    dispatch(permissionChanged(permission));
    return permission;
  };
}

export function requestPushPermission(): AppThunk<Promise<PushPermission>> {
  return async (dispatch, _getState, { push }) => {
    const permission = await push.requestPermission();
    dispatch(permissionChanged(permission));
    return permission;
  };
}

/** Registers without permission too, so that a grant in system settings takes effect at once. */
export function registerDevice(): AppThunk<Promise<Device>> {
  return async (dispatch, getState, { api, push }) => {
    const token = await push.getToken();
    const device = await api.devices.registerDevice({
      ...token,
      language: selectLanguage(getState()),
    });
    dispatch(deviceRegistered());
    return device;
  };
}

/** Registers first, so that the test covers the whole path with the phone's current token. */
export function sendTestPush(): AppThunk<Promise<TestPushResult>> {
  return async (dispatch, _getState, { api }) => {
    const device = await dispatch(registerDevice());
    return api.devices.sendTestPush(device.id);
  };
}
