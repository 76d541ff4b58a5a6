import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import ExperimentWords from '../../../components/Common/ExperimentWords';
import FailureNote from '../../../components/Common/FailureNote';
import Page from '../../../components/Common/Page';
import Panel from '../../../components/Common/Panel';
import useAttempt from '../../../hook/useAttempt';
import useBack from '../../../hook/useBack';
import {REFLECTIONS, STEPS} from '../../../rules/experiment';
import {moveFocusTo} from '../../../services/screenReader';
import {leaveExperiment} from '../../../store/experiments/steps';
import UnsavedQuestion from './UnsavedQuestion';

/**
 * The frame of a step, with what was written before it.
 *
 * @param {object} props
 * @param {Function} [props.onBack] without it, back leaves for the list
 * @param {(leave: Function) => React.ReactNode} props.renderButtons
 */
export default function Step({
  step,
  experiment,
  failure,
  onBack,
  renderButtons,
  children,
}) {
  const {t} = useTranslation();
  const leaving = useAttempt();
  const [asking, setAsking] = useState(false);
  const question = useRef(null);
  const scroller = useRef(null);
  const place = STEPS.indexOf(step);
  const leave = async () =>
    setAsking(!(await leaving.attempt(leaveExperiment())));
  useBack(onBack ?? leave);
  useEffect(() => {
    moveFocusTo(question.current);
  }, []);
  useEffect(() => {
    if (failure) {
      scroller.current.scrollToEnd({animated: false});
    }
  }, [failure, scroller]);

  return (
    <Page
      title={t('experiments.title')}
      onBack={onBack ?? leave}
      scrollRef={scroller}
      footer={<View style={layout.wrap}>{renderButtons(leave)}</View>}>
      <View>
        <Copy variant="caption" tone="muted">
          {t('experiments.step', {number: place + 1, total: STEPS.length})}
        </Copy>
        <Copy ref={question} tabIndex={-1} variant="display" level={2}>
          {t(`experiments.${step}.ask`)}
        </Copy>
      </View>
      {place > 0 && (
        <Panel>
          <ExperimentWords
            experiment={experiment}
            fields={REFLECTIONS.slice(0, place)}
          />
        </Panel>
      )}
      {children}
      <FailureNote failure={failure} />
      {asking && leaving.failure && (
        <UnsavedQuestion
          failure={leaving.failure}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
