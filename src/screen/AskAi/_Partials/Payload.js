import {View} from 'react-native';
import {gap, size, themedStyles} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';

const useStyles = themedStyles((colors) => ({
  payload: {
    gap: gap.small,
    padding: gap.small,
    borderRadius: size.corner,
    backgroundColor: colors.background,
  },
  candidates: {
    gap: gap.tight,
    paddingTop: gap.small,
    borderTopWidth: size.hairline,
    borderColor: colors.divider,
  },
}));

/** Holds the request's words and no others. */
export default function Payload({payload: {question, candidates}}) {
  const styles = useStyles();
  return (
    <View testID="ai-payload" style={styles.payload}>
      <Copy strong>{question}</Copy>
      <View role="list" style={styles.candidates}>
        {candidates.map((title) => (
          <Copy key={title} role="listitem">
            {title}
          </Copy>
        ))}
      </View>
    </View>
  );
}
