import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../../assets/styles';
import Copy from '../../../../components/Common/Copy';
import {sleepParts} from '../../../../rules/health/parts';
import Bar from './Bar';
import Caption from './Caption';
import Facts from './Facts';
import Pair from './Pair';
import Ruled from './Ruled';
import {
  durationText,
  heartFacts,
  joinWords,
  nightName,
  nightRemark,
  spanText,
} from './words';

export default function LatestNight({
  week: {latest: night, trends, weekIsEmpty},
}) {
  const {t} = useTranslation();
  const {course, stages} = night;
  const totals = [
    {label: t('health.asleep'), value: durationText(night.asleepMin)},
    night.inBedMin && {
      label: t('health.parts.inBed'),
      value: durationText(night.inBedMin),
    },
    night.kind === 'napOnly' && {
      label: t('health.parts.nap'),
      value: durationText(night.napMin),
    },
  ].filter(Boolean);
  const about = joinWords(
    course && spanText(course),
    stages?.awake && t('health.awakeFor', {time: durationText(stages.awake)}),
    nightRemark(night),
  );

  return (
    <View testID="latest-night" style={layout.stack}>
      {!weekIsEmpty && (
        <View>
          <Pair>
            <Copy strong level={3}>
              {t('health.latest')}
            </Copy>
            <Copy>{nightName(night, 'ccc d LLL')}</Copy>
          </Pair>
          {about ? <Caption>{about}</Caption> : null}
        </View>
      )}
      <Facts variant="display" facts={totals} />
      {stages && <Bar parts={sleepParts(night)} />}
      <Facts
        facts={
          stages
            ? sleepParts(night).map(({part, minutes}) => ({
                part,
                value: durationText(minutes),
              }))
            : [{label: t('health.stages')}]
        }
      />
      <Ruled>
        <Facts variant="display" facts={heartFacts(night, trends)} />
      </Ruled>
    </View>
  );
}
