import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FailureNote from '../../../components/Common/FailureNote';
import Note from '../../../components/Common/Note';
import PushButton from '../../../components/Common/PushButton';
import useBusyAttempt from '../../../hook/useBusyAttempt';
import {importRecords} from '../../../store/data/transfer';

const describe = (t, {changed, leftOut}) =>
  [
    t('data.imported', {count: changed}),
    ...Object.entries(leftOut).map(([list, count]) =>
      t(`data.leftOut.${list}`, {count}),
    ),
  ].join(' ');

export default function ImportButton() {
  const {t} = useTranslation();
  const {attempt, busy, failure} = useBusyAttempt();
  const [outcome, setOutcome] = useState(null);
  const importAndTell = async (dispatch) => {
    setOutcome(null);
    setOutcome(await dispatch(importRecords()));
  };
  return (
    <>
      <PushButton
        kind="outline"
        icon="tray-arrow-down"
        label={t('data.import')}
        busy={busy}
        onPress={() => attempt(importAndTell)}
      />
      <FailureNote failure={failure} />
      {outcome && (
        <Note role="status" icon="check" text={describe(t, outcome)} />
      )}
    </>
  );
}
