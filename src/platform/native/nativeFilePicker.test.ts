import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeFilePicker } from './nativeFilePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));

describe('pickImages', () => {
  it('appends a photo as a React Native form part', async () => {
    const uri = 'file:///tmp/hall.jpg';
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri, fileName: 'hall.jpg', type: 'image/jpeg', fileSize: 900 }],
    });
    const formData = { append: jest.fn() };

    const [file] = await nativeFilePicker.pickImages(1);
    file.appendTo(formData, 'file');

    expect(formData.append).toHaveBeenCalledWith('file', {
      uri,
      name: 'hall.jpg',
      type: 'image/jpeg',
    });
  });

  it('returns no file when the user cancels', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    expect(await nativeFilePicker.pickImages(1)).toEqual([]);
  });

  it('rejects when the picker is refused', async () => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });

    await expect(nativeFilePicker.pickImages(1)).rejects.toThrow('errorCode permission');
  });
});

describe('pickSpreadsheet', () => {
  it('returns the name and size of the chosen file', async () => {
    pick.mockResolvedValueOnce([
      { uri: 'content://1', name: 'times.csv', type: 'text/csv', size: 120 },
    ]);

    expect(await nativeFilePicker.pickSpreadsheet()).toMatchObject([
      { name: 'times.csv', byteCount: 120 },
    ]);
  });

  it('returns no file when the user cancels', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeFilePicker.pickSpreadsheet()).toEqual([]);
  });

  it('rejects when no app can pick the file', async () => {
    pick.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(nativeFilePicker.pickSpreadsheet()).rejects.toEqual({
      code: 'UNABLE_TO_OPEN_FILE_TYPE',
    });
  });
});
