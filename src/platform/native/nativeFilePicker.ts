import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../filePicker';
import { waitForModalDismissal } from './systemModals';

const MAX_IMAGE_DIMENSION = 2560;

function createPickedFile(
  part: { uri: string; name: string; type: string },
  byteCount: number,
): PickedFile {
  return {
    name: part.name,
    byteCount,
    appendTo: (formData, fieldName) => formData.append(fieldName, part),
  };
}

export const nativeFilePicker: FilePicker = {
  DropTarget: null,

  async pickImages(maxCount) {
    await waitForModalDismissal();
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_IMAGE_DIMENSION,
      maxHeight: MAX_IMAGE_DIMENSION,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 }) =>
      uri ? [createPickedFile({ uri, name: fileName, type }, fileSize)] : [],
    );
  },

  async pickSpreadsheet() {
    await waitForModalDismissal();
    try {
      const [{ uri, name, type, size }] = await pick({
        type: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
      });
      return [
        createPickedFile(
          { uri, name: name ?? 'spreadsheet', type: type ?? 'application/octet-stream' },
          size ?? 0,
        ),
      ];
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
