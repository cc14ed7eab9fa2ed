import { useEffect, useState } from 'react';
import {
  ACTIONS_BY_CATEGORY,
  type ReminderRequest,
} from '../../src/services/reminders/ReminderScheduler';
import { sharedTexts } from '../browser/browserFiles';
import type { SimulatedPhone } from '../standIns/SimulatedPhone';

const BANNER_MS = 6000;

type Banner = { title: string; body: string; request?: ReminderRequest };

/** Draws what the phone's own UI would show: notifications, the share sheet and settings pages. */
export const SystemBanner = ({ phone }: { phone: SimulatedPhone }) => {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => {
    const showSettingsPage = (body: string) =>
      setBanner({ title: 'System settings', body });
    const subscriptions = [
      phone.deliveries.subscribe(request => setBanner({ ...request, request })),
      phone.scheduler.openedSettings.subscribe(showSettingsPage),
      phone.openedAppSettings.subscribe(() => showSettingsPage('application')),
      sharedTexts.subscribe(body => setBanner({ title: 'Share sheet', body })),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [phone]);

  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), BANNER_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) {
    return null;
  }
  const { title, body, request } = banner;
  const category = request?.actionCategory;
  return (
    <section
      className="banner"
      aria-label="System banner"
      onClick={() => setBanner(null)}
    >
      <button
        className="banner-text"
        onClick={() => request && phone.tapNotification(request)}
      >
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      <button aria-label="Dismiss banner">✕</button>
      {category && (
        <div className="banner-actions">
          {ACTIONS_BY_CATEGORY[category].map(action => (
            <button
              key={action}
              onClick={() => phone.pressNotificationButton(request, action)}
            >
              {phone.scheduler.labels?.actions[action]}
            </button>
          ))}
        </div>
      )}
    </section>
  );
};
