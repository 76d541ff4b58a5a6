import {StyleSheet, View} from 'react-native';
import {gap, hasLargeText} from '../../../assets/styles';
import Chip from '../Chip';
import Copy from '../Copy';
import TickRow from '../TickRow';

const styles = StyleSheet.create({
  group: {gap: gap.tight},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: gap.tight},
});

function columnStyle(columns) {
  const across = hasLargeText() ? Math.floor(columns / 2) : columns;
  // Just too wide for one more in the row; each chip then grows to its share.
  return {flexBasis: `${100 / (across + 1)}%`};
}

/**
 * One of several, as chips, or as rows when the labels are sentences.
 *
 * @param {object} props
 * @param {{value: any, label: string, icon?: string}[]} props.options other keys go to the chip
 * @param {number} [props.columns] chips of equal width, this many a row
 * @param {boolean} [props.rows]
 * @param {boolean} [props.hideLabel] leaves the label to screen readers
 */
export default function ChoiceGroup({
  label,
  hideLabel,
  options,
  value,
  onChange,
  columns,
  rows,
}) {
  const style = columns && columnStyle(columns);
  return (
    <View style={styles.group}>
      {!hideLabel && <Copy strong>{label}</Copy>}
      <View role="radiogroup" aria-label={label} style={!rows && styles.chips}>
        {options.map(({value: own, ...option}) =>
          rows ? (
            <TickRow
              key={own}
              role="radio"
              value={own === value}
              onChange={() => onChange(own)}
              {...option}
            />
          ) : (
            <Chip
              key={own}
              chosen={own === value}
              onPress={() => onChange(own)}
              style={style}
              {...option}
            />
          ),
        )}
      </View>
    </View>
  );
}
