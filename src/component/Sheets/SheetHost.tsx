import {useStore} from '@nanostores/react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import SheetPanel from '~/component/Sheets/SheetPanel';
import {$sheets} from '~/store/sheets';

type Props = {children: ReactNode};

const SheetHost = ({children}: Props) => {
  const sheets = Object.entries(useStore($sheets));
  const covered = sheets.some(([, sheet]) => sheet.open);
  return (
    <>
      <View
        collapsable={false}
        accessibilityElementsHidden={covered}
        importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
        className="flex-1">
        {children}
      </View>
      {sheets.map(([id, {opening, ...sheet}]) => (
        <SheetPanel key={id + opening} id={id} {...sheet} />
      ))}
    </>
  );
};

export default SheetHost;
