import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { useInboxViewModel } from "@/features/messages/viewModels/useInboxViewModel";

import { CameraSheet } from "./inbox/CameraSheet";
import { EventTypeSheet } from "./inbox/EventTypeSheet";
import { FilterBar } from "./inbox/FilterBar";
import { InboxHeader } from "./inbox/InboxHeader";
import { MarkAllReadDialog } from "./inbox/MarkAllReadDialog";
import { MessageList } from "./inbox/MessageList";

export function InboxScreen(): ReactElement {
  const { filters, markAllRead } = useInboxViewModel();
  return (
    <Screen>
      <InboxHeader filters={filters} markAllRead={markAllRead} />
      <FilterBar filters={filters} />
      {/* The key starts each filter's list at its top. */}
      <MessageList key={JSON.stringify(filters.filter)} />
      <EventTypeSheet filters={filters} />
      <CameraSheet filters={filters} />
      <MarkAllReadDialog markAllRead={markAllRead} />
    </Screen>
  );
}
