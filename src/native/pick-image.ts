import {launchImageLibrary} from 'react-native-image-picker';
import type {Device} from '~/types/device';

const MAX_SIDE = 1024;

export const pickImage: Device['pickImage'] = async () => {
  const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary(
    {
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAX_SIDE,
      maxHeight: MAX_SIDE,
      // These two turn HEIC, which the server cannot read, into JPEG.
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    },
  );
  if (didCancel) {
    return null;
  }

  const {uri, type} = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(
      `The photo could not be read: ${errorMessage ?? errorCode}`,
    );
  }
  // PNG and GIF can keep their format. Android labels a converted photo with its old one.
  const format = type?.match(/png|gif/)?.[0] ?? 'jpeg';
  return {uri, upload: {uri, type: `image/${format}`, name: `photo.${format}`}};
};
