import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import Note from '../../../components/Common/Note';
import {formatClock} from '../../../rules/sessionClock';
import Part from './Part';
import {nameAction, nameDay} from './wording';

const styles = StyleSheet.create({
  logged: {gap: gap.tight / 2, paddingVertical: gap.tight},
});

const joined = (parts, between) => parts.filter(Boolean).join(between);

function Logged({record}) {
  const {t} = useTranslation();
  const {status, source, feeling, earlyReason, note} = record;
  const facts = [
    t(`review.logged.${status}`, {time: formatClock(record.actualSec)}),
    source === 'watch' && t('review.logged.watch'),
  ];
  const answers = [
    feeling && t('review.felt', {list: t(`common.feelings.${feeling}`)}),
    earlyReason &&
      t('review.logged.reason', {
        reason: t(`common.earlyReasons.${earlyReason}`),
      }),
  ];
  return (
    <View style={styles.logged}>
      <Copy>{nameAction(t, record.actionId)}</Copy>
      <Copy variant="caption" tone="muted">
        {joined([joined(facts, ' · '), joined(answers, ' · ')], '\n')}
      </Copy>
      {note?.trim() ? <Note icon="note-text-outline" text={note} /> : null}
    </View>
  );
}

export default function BreakLog({breaks}) {
  const days = new Set(breaks.map(({localDay}) => localDay));
  return [...days].map((day) => (
    <Part key={day} title={nameDay(day)}>
      {breaks
        .filter(({localDay}) => localDay === day)
        .map((record) => (
          <Logged key={record.id} record={record} />
        ))}
    </Part>
  ));
}
