import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {gap, size, themedStyles, type, useColors} from '../../../assets/styles';
import {countCharacters, storable} from '../../../rules/text';
import {MOST_TEXT_SCALE} from '../../../variables/limits';
import Copy from '../Copy';
import Live from '../Live';

// The counter appears once this share of the limit is used.
const NEAR_LIMIT = 0.8;

const useStyles = themedStyles((colors) => ({
  field: {gap: gap.tight},
  input: {
    ...type.body,
    minHeight: size.button,
    padding: gap.small,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: size.corner,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  multiline: {
    minHeight: 2 * size.button,
    maxHeight: 4 * size.button,
    textAlignVertical: 'top',
  },
  wrong: {borderColor: colors.danger},
}));

/** Text past `limit` is counted and flagged, never cut. Whoever stores it refuses it. */
export default function TextField({
  label,
  hint,
  value,
  onChange,
  limit,
  error,
  multiline,
  ...rest
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const used = limit ? countCharacters(value) : 0;
  const problem =
    used > limit ? t('common.overLimit', {count: used - limit}) : error;
  return (
    <View style={styles.field}>
      <Copy strong>{label}</Copy>
      {hint ? (
        <Copy variant="caption" tone="muted">
          {hint}
        </Copy>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        value={value}
        onChangeText={(text) => onChange(storable(text))}
        multiline={multiline}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        placeholderTextColor={colors.muted}
        keyboardAppearance={colors.dark ? 'dark' : 'light'}
        style={[
          styles.input,
          multiline && styles.multiline,
          problem && styles.wrong,
        ]}
        {...rest}
      />
      {used >= limit * NEAR_LIMIT && (
        <Copy variant="caption" tone="muted">
          {t('common.counter', {used, limit})}
        </Copy>
      )}
      {problem ? (
        <Live text={problem}>
          <Copy variant="caption" tone="danger">
            {problem}
          </Copy>
        </Live>
      ) : null}
    </View>
  );
}
