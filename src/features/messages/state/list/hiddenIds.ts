import { weakMapMemoize } from "@reduxjs/toolkit";

import type { MessageFilter } from "@/services/api/messagesApi";

import { getShardIndex, type MessageTable, type Shard } from "../cache/messageTable";
import { applyChanges, type PendingChange } from "../changes/pendingChange";
import { matchesFilter } from "../messageFilter";

// Each change is an argument of its own, so a shard's result stays cached while other shards change.
const listHiddenIdsOfShard = weakMapMemoize(
  (shard: Shard, filter: MessageFilter, ...changes: PendingChange[]): string[] =>
    shard
      .filter(({ message }) => !matchesFilter(applyChanges(message, changes), filter))
      .map(({ message }) => message.id),
);

function affectsShard(change: PendingChange, shardIndex: number): boolean {
  return change.kind === "readAll" || getShardIndex(change.messageId) === shardIndex;
}

/** Returns the ids of the cached messages that do not match filter once changes are applied. */
export function listHiddenIds(
  table: MessageTable,
  filter: MessageFilter,
  changes: readonly PendingChange[],
): string[] {
  const idsByShard = table.map((shard, shardIndex) => {
    const shardChanges = changes.filter((change) => affectsShard(change, shardIndex));
    return listHiddenIdsOfShard(shard, filter, ...shardChanges);
  });
  // concat copies in bulk, whereas flat copies element by element.
  return ([] as string[]).concat(...idsByShard);
}
