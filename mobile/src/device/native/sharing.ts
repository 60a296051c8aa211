import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import type { ShareRequest, Sharing } from '../types';

const PDF_MIME = 'application/pdf';

/** The packages that react-native-share addresses. AndroidManifest.xml lists them as queries. */
const ANDROID_TARGETS = {
  email: { social: Social.Email, packageName: 'com.google.android.gm' },
  whatsapp: { social: Social.Whatsapp, packageName: 'com.whatsapp' },
} as const;

async function shareOnAndroid({ file, target, subject, message }: ShareRequest): Promise<void> {
  const content = { url: file.uri, type: PDF_MIME, title: subject, subject, message };
  const app = target === 'sheet' ? null : ANDROID_TARGETS[target];
  if (app && (await Share.isPackageInstalled(app.packageName)).isInstalled)
    await Share.shareSingle({ ...content, social: app.social });
  else await Share.open({ ...content, failOnCancel: false });
}

/** WhatsApp goes through the sheet: `shareSingle` would send it the file's path as text. */
async function shareOnIos({ file, target, subject, message }: ShareRequest): Promise<void> {
  const content = { url: file.uri, type: PDF_MIME, subject };
  // No message: given both text and a file, WhatsApp sends only the text.
  const openSheet = (): Promise<unknown> => Share.open({ ...content, failOnCancel: false });
  if (target === 'email') {
    // The library appends the extension. It rejects if Mail has no account.
    const filename = file.fileName.replace(/\.pdf$/, '');
    await Share.shareSingle({ ...content, social: Social.Email, message, filename }).catch(
      openSheet,
    );
  } else {
    await openSheet();
  }
}

export const sharing: Sharing = {
  sharePdf: request => (Platform.OS === 'ios' ? shareOnIos(request) : shareOnAndroid(request)),
};
