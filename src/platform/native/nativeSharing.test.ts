import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { nativeSharing } from './nativeSharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const FILE = { name: 'Marks.csv', mimeType: 'text/csv', blob: new Blob(['a,b']) };

// Node has no FileReader.
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:application/octet-stream;base64,${btoa(await blob.text())}`;
    this.onload();
  }
};

it('reports shared text', async () => {
  expect(await nativeSharing.shareText({ text: 'Salam' })).toBe('shared');
});

it('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

  expect(await nativeSharing.shareText({ text: 'Salam' })).toBe('cancelled');
});

it('shares a file as a data URL of its mimeType', async () => {
  await nativeSharing.shareFile(FILE);

  expect(Share.open.mock.lastCall[0].url).toBe('data:text/csv;base64,YSxi');
});

it('leaves the extension to the library on Android only', async () => {
  await nativeSharing.shareFile(FILE);

  expect(Share.open.mock.lastCall[0].filename).toBe(
    Platform.select({ ios: 'Marks.csv', android: 'Marks' }),
  );
});

it('rejects when the system refuses the file', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(nativeSharing.shareFile(FILE)).rejects.toThrow('not_available');
});

it('copies text to the clipboard', async () => {
  await nativeSharing.copyText('Salam');

  expect(Clipboard.setString).toHaveBeenCalledWith('Salam');
});
