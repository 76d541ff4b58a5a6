import {StyleSheet, View} from 'react-native';
import {gap} from '../../../../assets/styles';
import {lanesOf} from '../../../../rules/health/parts';
import HourAxis from './HourAxis';
import Lane from './Lane';

const styles = StyleSheet.create({timeline: {gap: gap.tight}});

/** A lane for each stage, so that place and name tell them apart. */
export default function Timeline({night}) {
  return (
    <View style={styles.timeline}>
      {lanesOf(night).map((lane) => (
        <Lane key={lane.part} lane={lane} />
      ))}
      <HourAxis marks={night.course.marks} />
    </View>
  );
}
