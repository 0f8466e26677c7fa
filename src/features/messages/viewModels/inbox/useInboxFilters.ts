import { useState } from "react";

import { filterChanged, selectFilter } from "@/features/messages/state";
import { useServices } from "@/hooks/useServices";
import type { MessageFilter } from "@/services/api/messagesApi";
import type { EventType, Severity } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

type FilterSheetName = "types" | "cameras";

export interface InboxFilters {
  filter: MessageFilter;
  visibleSheet: FilterSheetName | null;
  openSheet: (sheetName: FilterSheetName) => void;
  closeSheet: () => void;
  toggleSeverity: (severity: Severity) => void;
  toggleType: (type: EventType) => void;
  toggleCamera: (cameraId: string) => void;
  toggleUnreadOnly: () => void;
  toggleUnhandledOnly: () => void;
  resetTypes: () => void;
  resetCameras: () => void;
}

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function useInboxFilters(): InboxFilters {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const filter = useAppSelector(selectFilter);
  const [visibleSheet, setVisibleSheet] = useState<FilterSheetName | null>(null);

  function changeFilter(changes: Partial<MessageFilter>): void {
    dispatch(filterChanged(changes));
  }

  return {
    filter,
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(null),
    toggleSeverity: (severity) => {
      haptics.playSelection();
      changeFilter({ severities: toggleValue(filter.severities, severity) });
    },
    toggleType: (type) => changeFilter({ types: toggleValue(filter.types, type) }),
    toggleCamera: (cameraId) => {
      haptics.playSelection();
      changeFilter({ cameraIds: toggleValue(filter.cameraIds, cameraId) });
    },
    toggleUnreadOnly: () => changeFilter({ isUnreadOnly: !filter.isUnreadOnly }),
    toggleUnhandledOnly: () => changeFilter({ isUnhandledOnly: !filter.isUnhandledOnly }),
    resetTypes: () => changeFilter({ types: [] }),
    resetCameras: () => changeFilter({ cameraIds: [] }),
  };
}
