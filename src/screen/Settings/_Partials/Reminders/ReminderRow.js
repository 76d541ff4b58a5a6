import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {gap, layout, size, themedStyles} from '../../../../assets/styles';
import Copy from '../../../../components/Common/Copy';
import FailureNote from '../../../../components/Common/FailureNote';
import Glyph from '../../../../components/Common/Glyph';
import Tappable from '../../../../components/Common/Tappable';
import ToggleRow from '../../../../components/Common/ToggleRow';
import useAttempt from '../../../../hook/useAttempt';
import {WEEKDAYS, WORKDAYS} from '../../../../rules/reminders/limits';
import {showTime} from '../../../../services/timeFormat';
import {setReminder} from '../../../../store/reminders/edit';
import {selectDecisions} from '../../../../store/suggestion/selectors';

const NAMED_DAYS = {[WEEKDAYS]: 'everyDay', [WORKDAYS]: 'workdays'};

const useStyles = themedStyles((colors) => ({
  reminder: {
    paddingTop: gap.tight,
    borderTopWidth: size.hairline,
    borderColor: colors.divider,
  },
}));

function describeWhen(t, {time, weekdays}) {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  return t('reminders.when', {
    time: showTime(time),
    days: NAMED_DAYS[days]
      ? t(`reminders.${NAMED_DAYS[days]}`)
      : days.map((day) => t(`reminders.weekdays.${day}.short`)).join(', '),
  });
}

function ReminderRow({reminder, onEdit}) {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const {actionId, title, enabled, locked} = reminder;
  const paused = useSelector(
    (state) => selectDecisions(state)[actionId] === 'pause',
  );
  const held = locked ? 'locked' : paused && 'paused';
  const when = describeWhen(t, reminder);
  return (
    <View style={useStyles().reminder}>
      <ToggleRow
        label={title}
        hint={held ? t(`reminders.held.${held}`) : undefined}
        value={enabled}
        onChange={(on) => attempt(setReminder({...reminder, enabled: on}))}
      />
      <Tappable
        aria-label={t('reminders.edit', {when, title})}
        onPress={() => onEdit(reminder)}
        style={layout.row}>
        <Glyph name="pencil-outline" size={size.iconSmall} />
        <Copy tone="accent" style={layout.fill}>
          {when}
        </Copy>
      </Tappable>
      <FailureNote failure={failure} />
    </View>
  );
}

export default memo(ReminderRow);
