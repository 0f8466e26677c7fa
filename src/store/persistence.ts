import type { StoreEnhancer } from "@reduxjs/toolkit";
import { rememberEnhancer } from "redux-remember";

import { authPersistence } from "@/features/auth/state";
import { messagesPersistence } from "@/features/messages/state";
import { pushPersistence } from "@/features/push/state";
import { settingsPersistence } from "@/features/settings/state";
import { sitesPersistence } from "@/features/sites/state";
import { uploadsPersistence } from "@/features/uploads/state";
import type { Services } from "@/services/Services";

import { readStorageItem } from "./readStorageItem";
import type { PersistedSlice } from "./types";

const STORAGE_KEY_PREFIX = "watchpost.";

const persistedSlices = {
  ...authPersistence,
  ...settingsPersistence,
  ...sitesPersistence,
  ...pushPersistence,
  ...messagesPersistence,
  ...uploadsPersistence,
};

type SliceName = keyof typeof persistedSlices;

interface StoredItem {
  version: number;
  value: unknown;
}

/** Stores each persisted slice, with its version, under a key of its own. */
export function createPersistenceEnhancer(services: Services): StoreEnhancer {
  const { crashReporter } = services;

  async function readSlice(name: string): Promise<unknown> {
    const slice: PersistedSlice<unknown, unknown> = persistedSlices[name as SliceName];
    const json = await readStorageItem(services, STORAGE_KEY_PREFIX + name);
    if (json === null) {
      return null;
    }
    const item: StoredItem = JSON.parse(json);
    return slice.fromStored(item.value, item.version);
  }

  function writeSlice(name: string, state: unknown): Promise<void> {
    const slice: PersistedSlice<unknown, unknown> = persistedSlices[name as SliceName];
    const item: StoredItem = { version: slice.version, value: slice.toStored(state) };
    return services.storage.setItem(STORAGE_KEY_PREFIX + name, JSON.stringify(item));
  }

  const driver = {
    // redux-remember resets every slice when one read or unserialize call fails, so the driver
    // does the parsing and reports an unreadable slice as absent.
    getItem: (name: string) =>
      readSlice(name).catch((error) => void crashReporter.recordError(error)),
    setItem: writeSlice,
  };
  return rememberEnhancer(driver, Object.keys(persistedSlices), {
    prefix: "",
    serialize: (state) => state,
    unserialize: (state) => state,
    errorHandler: crashReporter.recordError,
  });
}
