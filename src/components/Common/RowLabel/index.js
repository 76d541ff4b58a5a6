import {StyleSheet, View} from 'react-native';
import {gap} from '../../../assets/styles';
import Copy from '../Copy';

const styles = StyleSheet.create({
  label: {flex: 1, paddingVertical: gap.tight},
});

/** A label over an optional hint, filling the rest of a row. */
export default function RowLabel({label, hint, strong}) {
  return (
    <View style={styles.label}>
      <Copy strong={strong}>{label}</Copy>
      {hint ? (
        <Copy variant="caption" tone="muted">
          {hint}
        </Copy>
      ) : null}
    </View>
  );
}
