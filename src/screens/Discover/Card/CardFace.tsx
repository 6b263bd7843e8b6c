import type {TableCard} from '@vairolar/core/api/tables/tables';
import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import CardFacts from '~/screens/Discover/Card/CardFacts';
import CardHeader from '~/screens/Discover/Card/CardHeader';
import CardLabels from '~/screens/Discover/Card/CardLabels';
import CardMatch from '~/screens/Discover/Card/CardMatch';

const ROOMY_HEIGHT = 800;

type Props = {table: TableCard};

const CardFace = ({table}: Props) => {
  const {height, fontScale} = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const lines = roomy ? 2 : 1;
  return (
    <>
      <CardHeader table={table} roomy={roomy} />
      <View
        className={`px-4 ${roomy ? 'gap-4 pb-3 pt-5' : 'gap-2.5 pb-1 pt-3'}`}>
        <CardFacts table={table} lines={lines} />
        <View className="h-px bg-line" />
        <CardMatch table={table} />
        <CardLabels table={table} lines={lines} />
      </View>
    </>
  );
};

export default memo(CardFace);
