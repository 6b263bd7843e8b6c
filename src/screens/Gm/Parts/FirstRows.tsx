import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import RowGroup from '~/component/Rows/RowGroup';

type Props = {count: number; children: ReactNode[]};

/** A card of rows that keeps all but the first few behind a button. */
const FirstRows = ({count, children}: Props) => {
  const {t} = useTranslation('gm');
  const [opened, setOpened] = useState(false);
  // A button in place of a single row would save no room.
  const isCut = !opened && children.length > count + 1;
  return (
    <RowGroup>
      {isCut ? children.slice(0, count) : children}
      {isCut && (
        <Button
          variant="quiet"
          label={t('showAll', {total: children.length})}
          onPress={() => setOpened(true)}
        />
      )}
    </RowGroup>
  );
};

export default FirstRows;
