import { createRoot } from 'react-dom/client';
import { getAppUrl } from '../protocol';
import { DevPanel } from './panel/DevPanel';

const MIN_FRAMED_WIDTH = 800;

const isAppOnly = new URLSearchParams(location.search).has('app');
const isFramed = !isAppOnly && window.innerWidth >= MIN_FRAMED_WIDTH;
const appRoot = createRoot(document.getElementById('app') as HTMLElement);

function relaunchApp(link: string): void {
  if (isFramed) window.frames[0]?.location.replace(getAppUrl(link));
  else location.replace(`/?link=${encodeURIComponent(link)}`);
}

if (!isAppOnly) {
  createRoot(document.getElementById('panel') as HTMLElement).render(
    <DevPanel isDocked={isFramed} onRelaunch={relaunchApp} />,
  );
}

if (isFramed) {
  // The frame gives the app a phone-sized window, which its modals and dimensions rely on.
  document.body.className = 'framed';
  appRoot.render(<iframe title="Vencejo" src={getAppUrl()} allow="clipboard-write" />);
} else {
  void import('./BrowserApp').then(({ BrowserApp }) => appRoot.render(<BrowserApp />));
}
