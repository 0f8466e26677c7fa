import { type ReactElement, useSyncExternalStore } from "react";

import type { BrowserNotification, BrowserPushService } from "@dev/fakes/browserPushService";
import type { FakeAppLifecycleService } from "@dev/fakes/fakeAppLifecycleService";

interface SystemNotificationsProps {
  push: BrowserPushService;
  appLifecycle: FakeAppLifecycleService;
}

/** The lock screen while the app is in the background, otherwise a banner that fades out. */
export function SystemNotifications({
  push,
  appLifecycle,
}: SystemNotificationsProps): ReactElement {
  const notifications = useSyncExternalStore(push.subscribe, push.getNotifications);
  const isActive = useSyncExternalStore(appLifecycle.onActivityChange, appLifecycle.isActive);

  function openNotification({ id }: BrowserNotification): void {
    appLifecycle.setActive(true);
    push.tapNotification(id);
  }

  return (
    <section aria-label="System notifications" className={isActive ? "banners" : "lock-screen"}>
      {!isActive && <time>9:41</time>}
      {notifications.toReversed().map((notification) => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => openNotification(notification)}
        >
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
          {notification.payload.imageUrls[0] && (
            <img src={notification.payload.imageUrls[0]} alt="Camera image" />
          )}
        </button>
      ))}
    </section>
  );
}
