import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {gap, layout, size, themedStyles} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import Part from './Part';

const useStyles = themedStyles((colors) => ({
  line: {paddingHorizontal: gap.small, paddingVertical: gap.tight / 2},
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: size.corner / 2,
    backgroundColor: colors.tint,
  },
}));

/**
 * Counts, each over a bar of its share, or nothing if all are zero. Every
 * answer has the same colour: none is the good one.
 */
export default function Tally({title, counts, names}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const total = counts.reduce((sum, {count}) => sum + count, 0);
  return (
    total > 0 && (
      <Part title={title}>
        {counts.map(({value, count}) => (
          <View
            key={value}
            accessible
            testID={`${names}.${value}`}
            style={[layout.row, styles.line]}>
            <View
              style={[styles.bar, {right: `${100 * (1 - count / total)}%`}]}
            />
            <Copy style={layout.fill}>{t(`${names}.${value}`)}</Copy>
            <Copy strong={count > 0}>{count}</Copy>
          </View>
        ))}
      </Part>
    )
  );
}
