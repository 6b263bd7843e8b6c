import type {Device} from '~/types/device';

/** Calls view-shot's web engine itself: view-shot would draw small, then stretch. */
export const capture: Device['capture'] = async ({current: view}, size) => {
  if (!(view instanceof HTMLElement)) {
    throw new Error('The view to capture is not on screen.');
  }
  const {default: html2canvas} = await import('html2canvas-pro');
  await document.fonts.ready;
  const canvas = await html2canvas(view, {
    canvas: Object.assign(document.createElement('canvas'), size),
    scale: size.width / view.offsetWidth,
    backgroundColor: null,
    useCORS: true,
    logging: false,
    // A phone captures the view alone, however its parents scale it.
    onclone: (_document, clone) => {
      for (
        let above = clone.parentElement;
        above;
        above = above.parentElement
      ) {
        above.style.transform = 'none';
      }
    },
  });
  return canvas.toDataURL('image/png');
};
