export function PendingQuotes() {
  return null;
}
