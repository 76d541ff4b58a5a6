import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import FailureNote from '../../../components/Common/FailureNote';
import useBusyAttempt from '../../../hook/useBusyAttempt';
import {selectDecision} from '../../../store/review/selectors';
import {decide} from '../../../store/suggestion/decisions';
import {DECISIONS} from '../../../variables/enums';
import Effect from './Effect';
import {nameDecision} from './wording';

function Decision({action}) {
  const {t} = useTranslation();
  const decision = useSelector((state) => selectDecision(state, action.id));
  const [touched, setTouched] = useState(false);
  const {attempt, busy, failure} = useBusyAttempt({overlap: true});
  return (
    <>
      <ChoiceGroup
        hideLabel
        label={action.title}
        columns={DECISIONS.length}
        options={DECISIONS.map((value) => ({
          value,
          label: t(`review.decisions.${value}`),
          'aria-label': nameDecision(t, action.id, value),
        }))}
        value={decision}
        onChange={(chosen) => {
          setTouched(true);
          attempt(decide({[action.id]: chosen}));
        }}
      />
      {decision && (
        <Effect action={action} decision={decision} spoken={touched && !busy} />
      )}
      <FailureNote failure={failure} />
    </>
  );
}

export default memo(Decision);
