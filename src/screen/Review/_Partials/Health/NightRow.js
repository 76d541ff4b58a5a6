import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap, layout, size} from '../../../../assets/styles';
import Copy from '../../../../components/Common/Copy';
import Glyph from '../../../../components/Common/Glyph';
import Tappable from '../../../../components/Common/Tappable';
import {barOf, sleepParts} from '../../../../rules/health/parts';
import Bar from './Bar';
import Caption from './Caption';
import NightDetail from './NightDetail';
import Pair from './Pair';
import Ruled from './Ruled';
import {durationText, nightName, nightRemark} from './words';

const styles = StyleSheet.create({
  flush: {paddingTop: 0},
  row: {alignItems: 'flex-start', paddingVertical: gap.small},
  closed: {paddingRight: size.icon + gap.small},
  lines: {flex: 1, gap: gap.tight},
});

export default function NightRow({night, scaleMin}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const name = nightName(night);
  const total = durationText(night.asleepMin ?? night.inBedMin ?? night.napMin);
  const remark = nightRemark(night);
  const stages = (night.stages ? sleepParts(night) : []).map(
    ({part, minutes}) =>
      `${t(`health.parts.${part}`)} ${durationText(minutes)}`,
  );
  const label = [name, total ?? t('health.noData'), remark, ...stages]
    .filter(Boolean)
    .join(', ');
  const summary = (
    <View style={styles.lines}>
      <Pair>
        <Copy>{name}</Copy>
        {total ? (
          <Copy strong>{total}</Copy>
        ) : (
          <Copy tone="muted">{t('health.noData')}</Copy>
        )}
      </Pair>
      {total && <Bar parts={barOf(night)} scaleMin={scaleMin} />}
      {remark ? <Caption>{remark}</Caption> : null}
    </View>
  );

  return (
    <Ruled testID={`night-${night.date}`} style={styles.flush}>
      {total || night.restingHeartRate ? (
        <>
          <Tappable
            aria-label={label}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={[layout.row, styles.row]}>
            {summary}
            <Glyph name={open ? 'chevron-up' : 'chevron-down'} />
          </Tappable>
          {open && <NightDetail night={night} />}
        </>
      ) : (
        <View accessible style={[layout.row, styles.row, styles.closed]}>
          {summary}
        </View>
      )}
    </Ruled>
  );
}
