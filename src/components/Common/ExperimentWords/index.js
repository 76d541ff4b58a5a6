import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isWritten} from '../../../rules/experiment';
import Copy from '../Copy';

/** Reads back these fields of an experiment, leaving out the empty ones. */
export default function ExperimentWords({experiment, fields}) {
  const {t} = useTranslation();
  return fields
    .filter((field) => isWritten(experiment[field]))
    .map((field) => (
      <View key={field}>
        <Copy variant="caption" tone="muted">
          {t(`experiments.${field}.name`)}
        </Copy>
        <Copy>
          {field === 'outcome'
            ? t(`experiments.outcomes.${experiment.outcome}`)
            : experiment[field]}
        </Copy>
      </View>
    ));
}
