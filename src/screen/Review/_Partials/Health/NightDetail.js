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

// Where a recording stops is not when its wearer woke.
const ENDS = {
  whole: ['fellAsleep', 'woke'],
  partial: ['recordedFrom', 'recordedUntil'],
  inBedOnly: ['wentToBed', 'gotUp'],
};

export default function NightDetail({night}) {
  const {t} = useTranslation();
  const {course, naps, sources} = night;
  const [from, until] = ENDS[night.kind] ?? [];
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
                label: t(`health.${from}`),
                value: clockText(course.start),
              },
              {
                label: t(`health.${until}`),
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
