/**
 * The ReminderScheduler over either version of services/notifications. It
 * applies what rules/reminders/plan decides, and decides nothing itself.
 */
export function reminderSchedulerOn(notifications) {
  async function cancelWhere(matches) {
    const unwanted = (await notifications.listPending()).filter(matches);
    if (unwanted.length > 0) {
      await notifications.withdraw(unwanted.map(({id}) => id));
    }
  }

  /** @param {object} reminder an Alarm with its `title` and `body`; it overwrites any with its id */
  const schedule = ({id, title, body, atMs, weekly, actionId, day}) =>
    notifications.post({
      ...{id, title, body, atMs, weekly},
      channel: 'reminders',
      data: {actionId, day},
    });

  return {
    schedule,
    cancel: (actionId) => cancelWhere((held) => held.actionId === actionId),
    cancelForDay: (date) => cancelWhere((held) => held.day === date),
    permissionState: notifications.permissionState,

    /** Leaves the system holding these reminders, any of `lateIds` that it has yet to show, and no others. */
    async replaceAll(reminders, lateIds) {
      const keptIds = [...lateIds, ...reminders.map(({id}) => id)];
      // First, so that the system never holds more than it has room for.
      await cancelWhere(
        ({id, channel}) => channel === 'reminders' && !keptIds.includes(id),
      );
      // All of them: Android goes on listing an alarm that it has lost.
      await Promise.all(reminders.map(schedule));
    },
  };
}
