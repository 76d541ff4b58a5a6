import {Text} from 'react-native';
import {fonts, themedStyles, type} from '../../../assets/styles';
import {MOST_TEXT_SCALE} from '../../../variables/limits';

const useTones = themedStyles((colors) =>
  Object.fromEntries(
    ['text', 'muted', 'accent', 'danger', 'onPrimary'].map((tone) => [
      tone,
      {color: colors[tone]},
    ]),
  ),
);
const useStyles = themedStyles(() => ({
  ...type,
  strong: {fontFamily: fonts.bold},
  centred: {textAlign: 'center'},
}));

/**
 * All of the app's text.
 *
 * @param {object} props
 * @param {'caption'|'body'|'lead'|'heading'|'title'|'display'} [props.variant]
 * @param {'text'|'muted'|'accent'|'danger'|'onPrimary'} [props.tone]
 * @param {number} [props.level] makes it a heading of that level
 */
export default function Copy({
  variant = 'body',
  tone = 'text',
  strong,
  centred,
  level,
  style,
  ...rest
}) {
  const styles = useStyles();
  const tones = useTones();
  return (
    <Text
      {...(level && {role: 'heading', 'aria-level': level})}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={[
        styles[variant],
        tones[tone],
        strong && styles.strong,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}
