import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';
import { waitForModalDismissal } from './systemModals';

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const nativeSharing: Sharing = {
  async shareText({ text, url }) {
    await waitForModalDismissal();
    const { success } = await Share.open({ message: text, url, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },

  async shareFile({ name, mimeType, blob }) {
    await waitForModalDismissal();
    await Share.open({
      url: `data:${mimeType};base64,${await readBase64(blob)}`,
      type: mimeType,
      // On Android the library appends the extension of the MIME type.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  copyText: async text => Clipboard.setString(text),
};
