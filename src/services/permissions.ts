/** 'blocked' means that only the phone's settings can grant the permission. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export function getPermissionState({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
