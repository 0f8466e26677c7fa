import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabHeader } from "@/components/TabHeader";
import { SEVERITIES } from "@/features/messages/state";
import { createStyles } from "@/features/messages/styles/inbox/inboxHeader.styles";
import type { InboxFilters } from "@/features/messages/viewModels/inbox/useInboxFilters";
import { useInboxStatus } from "@/features/messages/viewModels/inbox/useInboxStatus";
import type { MarkAllRead } from "@/features/messages/viewModels/inbox/useMarkAllRead";
import { useStyles } from "@/theme";

import { MarkAllReadButton } from "./MarkAllReadButton";
import { SeverityChip } from "./SeverityChip";
import { StatusLine } from "./StatusLine";

interface InboxHeaderProps {
  filters: InboxFilters;
  markAllRead: MarkAllRead;
}

export function InboxHeader({ filters, markAllRead }: InboxHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const status = useInboxStatus();

  return (
    <TabHeader
      title={t("tabs.Inbox")}
      subtitle={<StatusLine status={status} />}
      action={<MarkAllReadButton markAllRead={markAllRead} />}
    >
      <View style={styles.severityChips}>
        {SEVERITIES.map((severity) => (
          <SeverityChip
            key={severity}
            severity={severity}
            unreadCount={status.unreadCounts[severity]}
            isSelected={filters.filter.severities.includes(severity)}
            onPress={() => filters.toggleSeverity(severity)}
          />
        ))}
      </View>
    </TabHeader>
  );
}
