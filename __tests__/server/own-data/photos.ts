import sharp from 'sharp';

/** Red on the left, blue on the right. */
export const photo = (width = 1200, height = 800) =>
  sharp({
    create: {width: width / 2, height, channels: 3, background: 'red'},
  }).extend({right: width / 2, background: 'blue'});

export const upload = (user, file) => {
  const form = new FormData();
  form.append('avatar', new Blob([file], {type: 'image/jpeg'}), 'photo.jpeg');
  return user.put('/me/avatar', form);
};
