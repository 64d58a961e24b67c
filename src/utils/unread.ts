/** One page. Older rows do not count, so a new owner is not met by years of unread news. */
const COUNTED_ROW_LIMIT = 20;

export function countUnread(rows: { isRead: boolean }[] | undefined): number {
  return rows?.slice(0, COUNTED_ROW_LIMIT).filter((row) => !row.isRead).length ?? 0;
}
