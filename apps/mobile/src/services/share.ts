import { setStringAsync } from 'expo-clipboard';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { i18n } from '@/locales';

import { serverAddress } from './address';
import { toast } from './toast';

/** An address that opens this screen for anyone, with or without the app. */
export function appLink(path: string): string {
  return serverAddress(`/app${path}`);
}

export async function copyText(
  text: string,
  done: string = i18n.t('common.copied')
): Promise<void> {
  await setStringAsync(text);
  toast.success(done);
}

export async function shareLink(path: string, message: string): Promise<void> {
  const link = appLink(path);
  if (Platform.OS === 'android') {
    // expo-sharing takes only files there.
    await Share.share({ message: `${message}\n${link}` });
  } else if (await isAvailableAsync()) {
    await shareAsync(link, { dialogTitle: message }).catch(async (error: Error) => {
      // Browsers report a dismissed share sheet as an error.
      if (error.name !== 'AbortError') await copyText(link, i18n.t('common.linkCopied'));
    });
  } else {
    await copyText(link, i18n.t('common.linkCopied'));
  }
}
