import { useSyncExternalStore } from 'react';

import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { NotificationId } from '@services/alertService';

/** Covers the app while it is in the background, and shows its notifications. */
export function LockScreen({ fakes, clockText }: { fakes: FakeServices; clockText: string }) {
  const { alerts, location, system } = fakes;
  const notifications = useSyncExternalStore(alerts.subscribe, () => alerts.shownNotifications);

  function openNotification(id: NotificationId): void {
    system.setAppActive(true);
    alerts.tapNotification(id);
  }

  return (
    <section className="lock-screen" aria-label="Lock screen">
      <time>{clockText}</time>
      {notifications.map(({ id, title, body, muteLabel }) => (
        <article key={id} className="notification" aria-label="Notification">
          <button onClick={() => openNotification(id)}>
            <strong>{title}</strong>
            {body}
          </button>
          {muteLabel && <button onClick={alerts.tapMute}>{muteLabel}</button>}
        </article>
      ))}
      {location.backgroundTask && (
        <article className="notification" aria-label="Background task">
          <div>
            <strong>{location.backgroundTask.notificationTitle}</strong>
            {location.backgroundTask.notificationBody}
          </div>
        </article>
      )}
    </section>
  );
}
