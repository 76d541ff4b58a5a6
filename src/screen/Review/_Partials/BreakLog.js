import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Copy from '../../../components/Common/Copy';
import Note from '../../../components/Common/Note';
import {formatClock} from '../../../rules/sessionClock';
import Part from './Part';
import {nameAction, nameDay} from './wording';

function Logged({record}) {
  const {t} = useTranslation();
  const {status, source, feeling, earlyReason, note} = record;
  const facts = [
    t(`review.logged.${status}`, {time: formatClock(record.actualSec)}),
    source === 'watch' && t('review.logged.watch'),
    earlyReason &&
      t('review.logged.reason', {
        reason: t(`common.earlyReasons.${earlyReason}`),
      }),
    feeling && t('review.felt', {list: t(`common.feelings.${feeling}`)}),
  ];
  return (
    <View>
      <Copy>{nameAction(t, record.actionId)}</Copy>
      <Copy variant="caption" tone="muted">
        {facts.filter(Boolean).join(' · ')}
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
