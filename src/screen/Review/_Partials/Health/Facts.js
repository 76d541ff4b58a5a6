import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../../assets/styles';
import Copy from '../../../../components/Common/Copy';
import Caption from './Caption';
import Key from './Key';

const styles = StyleSheet.create({
  facts: {alignItems: 'flex-start'},
  fact: {flexGrow: 1, maxWidth: '100%'},
});

/**
 * Figures side by side, each under its label or the key of its part.
 *
 * @param {object} props
 * @param {{label?: string, part?: string, value: ?string, note?: string}[]} props.facts
 */
export default function Facts({facts, variant}) {
  const {t} = useTranslation();
  return (
    <View style={[layout.wrap, styles.facts]}>
      {facts.map(({label, part, value, note}) => (
        <View key={label ?? part} accessible style={styles.fact}>
          {part ? <Key part={part} /> : <Caption>{label}</Caption>}
          {value ? (
            <Copy strong variant={variant}>
              {value}
            </Copy>
          ) : (
            <Copy tone="muted">{t('health.noData')}</Copy>
          )}
          {note ? <Caption>{note}</Caption> : null}
        </View>
      ))}
    </View>
  );
}
