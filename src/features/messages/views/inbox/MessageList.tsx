import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback } from "react";
import { RefreshControl, View } from "react-native";

import { SectionLabel } from "@/components/SectionLabel";
import { createStyles } from "@/features/messages/styles/inbox/messageList.styles";
import type { ListItem } from "@/features/messages/viewModels/inbox/listItems";
import { useListLoading } from "@/features/messages/viewModels/inbox/useListLoading";
import { useListScrolling } from "@/features/messages/viewModels/inbox/useListScrolling";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import { useStyles, useTheme } from "@/theme";

import { EmptyList } from "./EmptyList";
import { InboxBanners } from "./InboxBanners";
import { ListFooter } from "./ListFooter";
import { MessageRow } from "./MessageRow";
import { NewMessagesButton } from "./NewMessagesButton";

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string => item.type;

export function MessageList(): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const now = useNow();
  const loading = useListLoading();
  const { listRef, items, newMessageCount, handleScroll, scrollToTop } = useListScrolling();

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item: { type, entry } }) => (
      <View style={styles.item}>
        {type === "dayHeader" ? (
          <SectionLabel>{formatDay(entry.occurredAtMs, now)}</SectionLabel>
        ) : (
          <MessageRow messageId={entry.id} isFirst={type === "firstMessage"} now={now} />
        )}
      </View>
    ),
    [formatDay, now, styles],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={<InboxBanners now={now} onRetry={loading.refreshList} />}
        ListEmptyComponent={<EmptyList loading={loading} />}
        ListFooterComponent={items.length > 0 ? <ListFooter loading={loading} /> : null}
        onScroll={handleScroll}
        refreshControl={
          <RefreshControl
            refreshing={loading.isRefreshing}
            onRefresh={loading.refreshList}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        contentContainerStyle={styles.content}
        testID="message-list"
      />
      {newMessageCount > 0 && (
        <NewMessagesButton messageCount={newMessageCount} onPress={scrollToTop} />
      )}
    </View>
  );
}
