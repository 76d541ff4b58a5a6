import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DeleteQuestion from '../../../components/Common/DeleteQuestion';
import PushButton from '../../../components/Common/PushButton';
import {eraseEverything} from '../../../store/data/erase';

export default function EraseButton() {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PushButton
        kind="danger"
        icon="delete-outline"
        label={t('data.erase.button')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteQuestion
          title={t('data.erase.title')}
          text={t('data.erase.text')}
          confirm={t('data.erase.confirm')}
          deletion={eraseEverything}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
