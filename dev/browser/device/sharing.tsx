import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { ShareRequest, Sharing } from '../../../mobile/src/device';

const TARGET_TITLES: Record<ShareRequest['target'], string> = {
  sheet: 'Share sheet',
  email: 'Mail composer',
  whatsapp: 'WhatsApp',
};

/** Shows what the phone would hand to the other app, with a link to the PDF. */
export const sharing: Sharing = {
  async sharePdf({ file, target, subject, message }) {
    const dialog = Object.assign(document.createElement('dialog'), {
      className: 'share-dialog',
      ariaLabel: TARGET_TITLES[target],
    });
    const root = createRoot(document.body.appendChild(dialog));
    flushSync(() =>
      root.render(
        <form method="dialog">
          <h2>{TARGET_TITLES[target]}</h2>
          <strong>{subject}</strong>
          <p>{message}</p>
          <a href={file.uri} download={file.fileName}>
            {file.fileName}
          </a>
          <button>Dismiss</button>
        </form>,
      ),
    );
    dialog.showModal();
    await new Promise(resolve => dialog.addEventListener('close', resolve));
    root.unmount();
    dialog.remove();
  },
};
