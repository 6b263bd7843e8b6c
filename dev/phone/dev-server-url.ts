import {NativeModules} from 'react-native';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that this bundle came from. */
export const devServerUrl = () => {
  const bundle = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${bundle.hostname || 'localhost'}:${DEV_SERVER_PORT}`;
};
