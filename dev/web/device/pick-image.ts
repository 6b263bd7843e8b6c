import type {Device} from '~/types/device';

export const pickImage: Device['pickImage'] = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? {uri: URL.createObjectURL(file), upload: file} : null);
    };
    input.click();
  });
