import { useEffect, useState } from 'react';
import { toIsoDateTime } from '../../src/domain/time/isoDateTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { selectZone } from '../../src/redux/slices/clockSlice';
import type { PendingReminder } from '../../src/services/reminders/ReminderScheduler';
import type { PreviewController } from '../browser/PreviewController';
import type { PreviewHandle } from '../browser/previewHandle';
import { STORE_OUTCOMES } from '../standIns/SandboxStore';

const REFRESH_MS = 500;

const TIME_STEPS = {
  '+1 min': MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+2 h': 2 * HOUR_MS,
  '+1 day': DAY_MS,
  '−1 h': -HOUR_MS,
};

const ZONES = ['Asia/Shanghai', 'Europe/London', 'America/New_York'];

const SWITCHES = [
  ['size', 'Size', ['phone', 'small', 'tablet', 'landscape']],
  ['os', 'System', ['ios', 'android']],
  ['notifications', 'Notifications', ['granted', 'denied', 'undetermined']],
  ['location', 'Location', ['denied', 'granted', 'blocked']],
  ['network', 'Network', ['online', 'offline']],
  ['store', 'Store outcome', STORE_OUTCOMES],
  ['zone', 'Zone', ZONES],
] as const;

type Props = { controller: PreviewController; preview: PreviewHandle };

export const ControlPanel = ({ controller, preview }: Props) => {
  const { phone, store } = controller;
  const [pending, setPending] = useState<PendingReminder[]>([]);

  const refreshPanel = () => phone.scheduler.pending().then(setPending);

  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_MS);
    return () => clearInterval(timer);
  });

  const options = controller.readOptions();
  const now = phone.clock.getNow();
  const nextAlarm = phone.scheduler.findNextAlarm();
  const formatInstant = (instant: number) =>
    toIsoDateTime(instant, selectZone(store.getState()))
      .slice(0, 19)
      .replace('T', ' ');

  const changeOption = async (name: string, value: string) => {
    await preview.setOptions({ [name]: value });
    await refreshPanel();
    if (name === 'os') {
      window.location.reload();
    }
  };

  const renderCommand = (label: string, command: () => Promise<unknown>) => (
    <button key={label} onClick={() => command().then(refreshPanel)}>
      {label}
    </button>
  );

  return (
    <aside className="panel" aria-label="Preview controls">
      <h1>寸晷 preview</h1>
      <time>{formatInstant(now)}</time>
      <div className="commands">
        {Object.entries(TIME_STEPS).map(([label, durationMs]) =>
          renderCommand(label, () => preview.advance(durationMs)),
        )}
        {nextAlarm &&
          renderCommand('To next alarm', () =>
            preview.advance(
              Math.max(0, nextAlarm.fireAt - phone.clock.getNow()),
            ),
          )}
      </div>

      <h2>Phone</h2>
      {SWITCHES.map(([name, label, values]) => (
        <label key={name}>
          {label}
          <select
            value={options[name]}
            onChange={event => changeOption(name, event.target.value)}
          >
            {Array.from(new Set([...values, options[name]]), value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <div className="commands">
        {renderCommand(
          phone.isActive ? 'Send to background' : 'Bring to foreground',
          () => preview.setActive(!phone.isActive),
        )}
        {renderCommand('Load sample data', preview.loadSample)}
        {renderCommand('Drop alarms', preview.dropAlarms)}
        {renderCommand('Approve purchase', preview.approvePurchase)}
        {renderCommand('Reinstall', () =>
          preview.uninstall().then(() => window.location.reload()),
        )}
      </div>

      <h2>Pending ({pending.length})</h2>
      <ol>
        {pending.map(({ id, fireAt, title }) => (
          <li key={id}>{`${formatInstant(fireAt).slice(5, 16)}  ${title}`}</li>
        ))}
      </ol>
    </aside>
  );
};
