import {useEffect, useEffectEvent} from 'react';
import type {CardPageProps} from '~/types/device';
import {systemText} from '../system-text';

const CardFrame = ({url, onFailure}: CardPageProps) => {
  const fail = useEffectEvent(onFailure);

  // A frame never says that it failed to load, so its address is tried apart.
  useEffect(() => {
    fetch(url, {method: 'HEAD', mode: 'no-cors'}).catch(() => fail());
  }, [url]);

  return (
    <iframe className="card-frame" title={systemText().cardPage} src={url} />
  );
};

export default CardFrame;
