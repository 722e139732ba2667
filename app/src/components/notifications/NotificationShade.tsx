/** A phone has a notification shade of its own. Only the browser preview draws one. */
export function NotificationShade() {
  return null;
}
