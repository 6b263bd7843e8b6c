import {useStore} from '@nanostores/react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import SheetPanel from '~/component/Sheets/SheetPanel';
import {$sheets} from '~/store/sheets';

type Props = {children: ReactNode};

const SheetHost = ({children}: Props) => {
  const sheets = Object.entries(useStore($sheets));
  const topId = sheets.filter(([, sheet]) => sheet.open).pop()?.[0];
  const covered = topId !== undefined;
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
        <SheetPanel
          key={id + opening}
          id={id}
          onTop={id === topId}
          {...sheet}
        />
      ))}
    </>
  );
};

export default SheetHost;
