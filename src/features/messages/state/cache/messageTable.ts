import type { Message } from "@/services/api/schema";

export interface MessageRecord {
  /** The server's state, without pending changes. */
  message: Message;
  /** The cache revision of the last live frame or confirmed change; 0 when there was none. */
  revision: number;
}

export type Shard = readonly MessageRecord[];

/**
 * Records by message id, split into shards. An immutable update copies one shard, whereas an entity
 * adapter copies a map of every cached message.
 */
export type MessageTable = readonly Shard[];

// A prime, because a user's ids advance in steps of the site's member count.
const SHARD_COUNT = 251;

export function getShardIndex(messageId: string): number {
  return Number(messageId) % SHARD_COUNT;
}

function replaceRecord(table: MessageTable, messageId: string, replacement: Shard): MessageTable {
  const shardIndex = getShardIndex(messageId);
  return table.map((shard, index) =>
    index === shardIndex
      ? shard.filter((record) => record.message.id !== messageId).concat(replacement)
      : shard,
  );
}

export function createMessageTable(): MessageTable {
  return Array.from({ length: SHARD_COUNT }, () => []);
}

export function getRecord(table: MessageTable, messageId: string): MessageRecord | undefined {
  return table[getShardIndex(messageId)]?.find((record) => record.message.id === messageId);
}

export function listRecords(table: MessageTable): MessageRecord[] {
  return table.flat();
}

export function setRecord(table: MessageTable, record: MessageRecord): MessageTable {
  return replaceRecord(table, record.message.id, [record]);
}

export function deleteRecord(table: MessageTable, messageId: string): MessageTable {
  return replaceRecord(table, messageId, []);
}
