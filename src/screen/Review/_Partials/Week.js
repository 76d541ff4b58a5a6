import {useSelector} from 'react-redux';
import BelowTheFold from '../../../components/Common/BelowTheFold';
import FailureNote from '../../../components/Common/FailureNote';
import useRecords from '../../../hook/useRecords';
import {selectWeek} from '../../../store/review/selectors';
import {loadWeek} from '../../../store/review/thunks';
import Actions from './Actions';
import Renewal from './Renewal';
import Totals from './Totals';

export default function Week({weekStart}) {
  const loading = useRecords(loadWeek, weekStart);
  const week = useSelector(selectWeek);
  return (
    <>
      <FailureNote {...loading} />
      {week?.weekStart === weekStart && (
        <>
          <Totals week={week} />
          <Renewal />
          <BelowTheFold>
            <Actions />
          </BelowTheFold>
        </>
      )}
    </>
  );
}
