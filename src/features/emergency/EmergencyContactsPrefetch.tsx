export function EmergencyContactsPrefetch() {
  return null;
}
