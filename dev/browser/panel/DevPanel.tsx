import axios from 'axios';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { Mail } from '../../../server/src/providers/mailer';
import { LINK_CHANNEL, toAppLink } from '../../protocol';
import { DEFAULT_PROVIDER_SWITCHES } from '../../providers/switches';
import type { ProviderSwitches } from '../../providers/switches';
import { SAMPLE_ACCOUNTS } from '../../seed/accounts';
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from '../deviceState';
import './panel.css';
import { Switches } from './Switches';

const POLL_INTERVAL_MS = 1000;

interface ControlState {
  messages: Mail[];
  switches: ProviderSwitches;
}

function openLink(link: string | null): void {
  new BroadcastChannel(LINK_CHANNEL).postMessage(link);
}

export function DevPanel({
  isDocked,
  onRelaunch,
}: {
  isDocked: boolean;
  onRelaunch(link: string): void;
}): ReactNode {
  const [device, setDevice] = useState(getDeviceState);
  const [control, setControl] = useState<ControlState>({
    messages: [],
    switches: DEFAULT_PROVIDER_SWITCHES,
  });

  useEffect(() => subscribeToDeviceState(() => setDevice(getDeviceState())), []);
  useEffect(() => {
    const timer = setInterval(
      async () => setControl((await axios.get<ControlState>('/control/state')).data),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  async function signIn(email: string): Promise<void> {
    const { data } = await axios.post<{ link: string }>('/control/sign-in-link', { email });
    updateDeviceState({ token: null, isOffline: false });
    onRelaunch(data.link);
  }

  function updateProviders(patch: Partial<ProviderSwitches>): void {
    setControl({ ...control, switches: { ...control.switches, ...patch } });
    void axios.post('/control/switches', patch);
  }

  return (
    <details className="dev-panel" open={isDocked}>
      <summary>Dev</summary>
      <h2>Sign in as</h2>
      <div className="accounts">
        {Object.values(SAMPLE_ACCOUNTS).map(({ email, label, name }) => (
          <button key={email} onClick={() => signIn(email)}>
            {label} <small>{name}</small>
          </button>
        ))}
      </div>
      <h2>Conditions</h2>
      <Switches device={device} providers={control.switches} onChangeProviders={updateProviders} />
      <h2>Mailbox</h2>
      {control.messages.length === 0 && <p>Mail that the server sends appears here.</p>}
      {control.messages.map(({ to, subject, text }, index) => (
        <article key={index}>
          <strong>{subject}</strong> <small>to {to}</small>
          <pre>{text}</pre>
          {toAppLink(text) && (
            <button onClick={() => openLink(toAppLink(text))}>Open link in the app</button>
          )}
        </article>
      ))}
      <h2>Reminders</h2>
      {device.notifications.length === 0 && <p>Scheduled notifications appear here.</p>}
      {device.notifications.map(({ title, body, fireAtMs, link }, index) => (
        <article key={index}>
          <strong>{title}</strong> <small>{new Date(fireAtMs).toLocaleString()}</small>
          <pre>{body}</pre>
          <button onClick={() => openLink(link)}>Open</button>
        </article>
      ))}
    </details>
  );
}
