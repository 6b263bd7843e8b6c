import type {ReactNode} from 'react';
import {View} from 'react-native';
import SystemScene from '~/component/Tables/SystemScene';
import {systemLook} from '~/data/system-looks';

type Props = {
  systemId: string;
  /** White text, drawn on the dark ground under the art. */
  children?: ReactNode;
  /** The art takes whatever height the banner has to spare. */
  className?: string;
};

const SystemBanner = ({
  systemId,
  children,
  className = 'min-h-56 rounded-xl',
}: Props) => {
  const {color, emblem} = systemLook(systemId);
  return (
    <View
      className={`overflow-hidden ${className}`}
      style={{backgroundColor: color}}>
      <SystemScene color={color} emblem={emblem} />
      <View className="-mt-px" style={{backgroundColor: color}}>
        <View className="gap-1 bg-black/50 px-4 pb-3 pt-1">{children}</View>
      </View>
    </View>
  );
};

export default SystemBanner;
