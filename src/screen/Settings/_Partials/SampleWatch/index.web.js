import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Panel from '../../../../components/Common/Panel';
import ToggleRow from '../../../../components/Common/ToggleRow';
import {sampleWatch} from '../../../../services/watchLink/sampleWatch.web';
import {selectWatch} from '../../../../store/watch/slice';
import Face from './Face.web';

export default function SampleWatch() {
  const {t} = useTranslation();
  const {paired} = useSelector(selectWatch);
  return (
    <>
      <ToggleRow
        label={t('watch.sample.pair')}
        hint={t('watch.sample.hint')}
        value={paired}
        onChange={sampleWatch.pair}
      />
      {paired && (
        <Panel>
          <Face />
        </Panel>
      )}
    </>
  );
}
