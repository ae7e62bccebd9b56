// A page's own notifications can have neither buttons nor typed input, so a browser shows every
// notification as a banner on the page.

export function registerNotificationHandlers(): void {}

export function setNotificationPressListener(): () => void {
  return () => undefined;
}

export async function requestNotificationPermission(): Promise<void> {}

export async function isNotificationPermissionMissing(): Promise<boolean> {
  return false;
}

export async function showSystemNotification(): Promise<boolean> {
  return false;
}

export async function cancelSystemNotifications(): Promise<void> {}
