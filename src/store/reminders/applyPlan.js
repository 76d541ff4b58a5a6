import {findAction} from '../../content/catalogue';
import {planReminders} from '../../rules/reminders/plan';
import {prepareChannels, room} from '../../services/notifications';
import {t} from '../../translations';
import {WIND_DOWN_ID} from '../../variables/enums';
import {noteDay} from '../app/thunks';
import {scheduler} from './scheduler';
import {selectSendableWishes} from './selectors';
import {planApplied, selectNotificationsWork} from './slice';
import {readAccess} from './thunks';

const worded = (alarm) => ({
  ...alarm,
  title: findAction(alarm.actionId).title,
  body: t(
    `reminders.body.${alarm.actionId === WIND_DOWN_ID ? 'windDown' : 'break'}`,
  ),
});

const runOutNotice = ({atMs, day}) => ({
  id: 'reminders ran out',
  actionId: '',
  atMs,
  day,
  title: t('reminders.ranOut.title'),
  body: t('reminders.ranOut.body'),
});

const selectWanted = (state) => ({
  ...selectSendableWishes(state),
  ...(!selectNotificationsWork(state) && {reminders: []}),
});

/** Brings the system's reminders in line with the user's wishes. */
export const applyPlan = () => async (dispatch, getState) => {
  await Promise.all([dispatch(readAccess()), prepareChannels()]);
  const now = dispatch(noteDay());
  const {alarms, lateIds, firstLeftOut} = planReminders(
    selectWanted(getState()),
    now,
    room,
  );
  await scheduler.replaceAll(
    alarms.map(worded).concat(firstLeftOut ? runOutNotice(firstLeftOut) : []),
    lateIds,
  );
  dispatch(planApplied({runOutDay: firstLeftOut?.day ?? null}));
  // A weekly repeat that fell due on its way to the system was refused for good.
  if (alarms[0]?.atMs <= Date.now()) {
    await dispatch(applyPlan());
  }
};
