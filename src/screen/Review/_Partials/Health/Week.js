import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../../assets/styles';
import BelowTheFold from '../../../../components/Common/BelowTheFold';
import Copy from '../../../../components/Common/Copy';
import deferred from '../../../../components/Common/deferred';
import Note from '../../../../components/Common/Note';
import Panel from '../../../../components/Common/Panel';
import {givesSampleNights} from '../../../../services/health';
import Caption from './Caption';
import LatestNight from './LatestNight';
import NightList from './NightList';
import Withheld from './Withheld';

const Trends = deferred(() => import('./Trends'));

function Week({week}) {
  const {t} = useTranslation();
  return (
    <View testID="health-panel" style={layout.stack}>
      <Panel title={t('health.title')}>
        {givesSampleNights && (
          <Note icon="flask-outline" text={t('health.sampleNights')} />
        )}
        <Withheld week={week} />
        {week.weekIsEmpty && <Copy>{t('health.emptyWeek')}</Copy>}
        <LatestNight week={week} />
        <Caption>{t('health.observation')}</Caption>
      </Panel>
      <BelowTheFold>
        {!week.weekIsEmpty && <NightList week={week} />}
        {!week.allEmpty && <Trends trends={week.trends} />}
      </BelowTheFold>
    </View>
  );
}

export default memo(Week);
