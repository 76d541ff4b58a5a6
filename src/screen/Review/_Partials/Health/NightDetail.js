import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap} from '../../../../assets/styles';
import Copy from '../../../../components/Common/Copy';
import Caption from './Caption';
import Facts from './Facts';
import HeartRate from './HeartRate';
import Pair from './Pair';
import Timeline from './Timeline';
import {
  clockText,
  durationText,
  heartFacts,
  isNamedKind,
  joinWords,
  spanText,
} from './words';

const styles = StyleSheet.create({
  detail: {gap: gap.small, paddingBottom: gap.medium},
});

export default function NightDetail({night}) {
  const {t} = useTranslation();
  const {course, naps, sources} = night;
  const slept = night.asleepMin !== null;
  return (
    <View style={styles.detail}>
      {isNamedKind(night) && (
        <Caption>{t(`health.kindNotes.${night.kind}`)}</Caption>
      )}
      {course && (
        <>
          <Facts
            facts={[
              {
                label: t(slept ? 'health.fellAsleep' : 'health.wentToBed'),
                value: clockText(course.start),
              },
              {
                label: t(slept ? 'health.woke' : 'health.gotUp'),
                value: clockText(course.end),
              },
              {
                label: t('health.parts.inBed'),
                value: durationText(night.inBedMin),
              },
            ]}
          />
          {course.clockShiftMin !== 0 && (
            <Caption>
              {t(
                course.clockShiftMin > 0
                  ? 'health.clockForward'
                  : 'health.clockBack',
                {time: durationText(Math.abs(course.clockShiftMin))},
              )}
            </Caption>
          )}
          {slept && <Timeline night={night} />}
          <HeartRate course={course} />
        </>
      )}
      {naps.map((nap) => (
        <Pair key={nap.start.atMs}>
          <Copy>{joinWords(t('health.parts.nap'), spanText(nap))}</Copy>
          <Copy strong>{durationText(nap.minutes)}</Copy>
        </Pair>
      ))}
      <Facts facts={heartFacts(night)} />
      {sources.length > 0 && (
        <Caption>
          {t('health.source', {
            count: sources.length,
            names: sources.join(', '),
          })}
        </Caption>
      )}
    </View>
  );
}
