const PICTURES_KEPT = 100;

/** Keeps those asked for last. A link posted to a large group is asked for by many at once, and drawn once. */
export const pictureCache = () => {
  const pictures = new Map<string, Promise<Buffer>>();
  return {
    has: (version: string) => pictures.has(version),
    get: (version: string, draw: () => Promise<Buffer>) => {
      const picture =
        pictures.get(version) ??
        draw().catch(error => {
          pictures.delete(version);
          throw error;
        });
      pictures.delete(version);
      pictures.set(version, picture);
      const [oldest] = pictures.keys();
      if (oldest && pictures.size > PICTURES_KEPT) {
        pictures.delete(oldest);
      }
      return picture;
    },
  };
};
