import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import Sheet from '~/component/Sheets/Sheet';
import MySystemsForm from '~/screens/Discover/Systems/MySystemsForm';

const MySystemsButton = () => {
  const {t} = useTranslation('discover');
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        variant="tonal"
        label={t('systems.add')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={t('systems.add')}>
        <MySystemsForm onSaved={close} />
      </Sheet>
    </>
  );
};

export default MySystemsButton;
