import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import type {Device} from '~/types/device';
import {systemText} from '../system-text';
import SystemDialog from './SystemDialog';

/** Opens above the app and settles once closed, as a phone's own sheets do. */
const present = (title: string, content: ReactNode) =>
  new Promise<void>(resolve => {
    const host = document.body.appendChild(document.createElement('div'));
    const root = createRoot(host);
    const close = () => {
      root.unmount();
      host.remove();
      resolve();
    };
    root.render(
      <SystemDialog title={title} onClose={close}>
        {content}
      </SystemDialog>,
    );
  });

export const shareImage: Device['shareImage'] = uri =>
  present(
    systemText().share,
    <>
      <img src={uri} alt={systemText().sharedImage} />
      <a href={uri} download="vai-rolar.png">
        {systemText().download}
      </a>
    </>,
  );

export const shareDocument: Device['shareDocument'] = async ({
  name,
  type,
  text,
}) => {
  const url = URL.createObjectURL(new Blob([text], {type}));
  await present(
    systemText().share,
    <>
      <pre tabIndex={0}>{text}</pre>
      <a href={url} download={name} type={type}>
        {name}
      </a>
    </>,
  );
  URL.revokeObjectURL(url);
};

export const shareLink: Device['shareLink'] = ({title, url}) =>
  present(
    systemText().share,
    <>
      <p>{title}</p>
      <a href={url} target="_blank" rel="noreferrer">
        {url}
      </a>
    </>,
  );

export const openSettings: Device['openSettings'] = () =>
  present(systemText().settings, <p>{systemText().settingsHint}</p>);
