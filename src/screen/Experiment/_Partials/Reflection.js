import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import TextField from '../../../components/Common/TextField';
import {CONCERNS_BY_BARRIER} from '../../../content/barriers';
import {isWritten} from '../../../rules/experiment';
import {fitsLimit} from '../../../rules/text';
import {TEXT_LIMITS} from '../../../variables/limits';

const PRESETS = {
  barrier: () => CONCERNS_BY_BARRIER.keys(),
  concern: ({barrier}) => CONCERNS_BY_BARRIER.get(barrier) ?? [],
  prediction: () => [],
};

/** A text field, under any presets that fill it. */
export default function Reflection({field, experiment, onChange}) {
  const {t} = useTranslation();
  const [choices, setChoices] = useState([...PRESETS[field](experiment)]);
  const text = experiment[field] ?? '';

  // The user's own words join the choices, so that a stray tap does not lose them.
  function choose(choice) {
    if (isWritten(text) && !choices.includes(text)) {
      setChoices([...choices, text]);
    }
    onChange(choice);
  }

  return (
    <>
      {choices.length > 0 && (
        <ChoiceGroup
          rows
          hideLabel
          label={t(`experiments.${field}.presets`)}
          options={choices.map((value) => ({
            value,
            label: fitsLimit(value, TEXT_LIMITS[field])
              ? value
              : t('experiments.longText'),
          }))}
          value={text}
          onChange={choose}
        />
      )}
      <TextField
        multiline
        label={t(`experiments.${field}.name`)}
        hint={t(`experiments.${field}.hint`)}
        limit={TEXT_LIMITS[field]}
        value={text}
        onChange={onChange}
      />
    </>
  );
}
