import {base64, utf8} from '@scure/base';
import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {Device} from '~/types/device';

const openSheet = async (options: ShareOptions) => {
  await Share.open({...options, failOnCancel: false});
};

// No text goes with it: WhatsApp on iOS would keep the text and drop the image.
export const shareImage: Device['shareImage'] = uri =>
  openSheet({url: uri, type: 'image/png'});

export const shareDocument: Device['shareDocument'] = ({name, type, text}) => {
  // Android's decoder would take a `;charset=` for the start of the data.
  const bareType = type.replace(/;.*/, '');
  const filename = name.replace(/[/\\:]/g, '-');
  return openSheet({
    url: `data:${bareType};base64,${base64.encode(utf8.decode(text))}`,
    type: bareType,
    // Android adds the extension itself.
    filename:
      Platform.OS === 'android' ? filename.replace(/\.\w+$/, '') : filename,
    // The library's file provider serves only the internal cache.
    useInternalStorage: true,
  });
};

export const shareLink: Device['shareLink'] = ({title, url}) =>
  openSheet({title, subject: title, message: title, url});
