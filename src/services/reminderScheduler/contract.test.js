import {notificationCentre as centre} from '../../../test/standIns/notificationCentre';
import * as device from '../notifications/index';
import * as local from '../notifications/index.web';
import {reminderSchedulerOn} from '.';

const WEEK = 7 * 24 * 3600;

const reminder = (actionId, day, time = '12:00') => ({
  id: `${actionId} ${day}`,
  actionId,
  day: `2027-01-${day}`,
  atMs: Date.parse(`2027-01-${day}T${time}+01:00`),
  title: `${actionId} ${day} ${time}`,
  body: 'Now',
});

describe.each([
  {
    version: 'notifee',
    notifications: device,
    arrivals: () => centre.alerts,
    permit: (permission) => (centre.permission = permission),
  },
  {
    version: 'local',
    notifications: local,
    arrivals: () => globalThis.localNotifications.delivered(),
    permit: (permission) =>
      (globalThis.standIns = {notifications: {permission}}),
  },
])('the $version scheduler', ({notifications, arrivals, permit}) => {
  const scheduler = reminderSchedulerOn(notifications);

  async function arrivingWithin(seconds) {
    await centre.run(seconds);
    return arrivals()
      .splice(0)
      .map(({title}) => title);
  }

  beforeEach(async () => {
    permit('granted');
    await notifications.withdrawAll();
    await notifications.prepareChannels();
    await scheduler.schedule(reminder('eyes', 13));
    await scheduler.schedule(reminder('neck', 13, '13:00'));
    await scheduler.schedule(reminder('eyes', 14));
  });

  test('delivers a reminder at its time and not before', async () => {
    expect(await arrivingWithin(7199)).toEqual([]);
    expect(await arrivingWithin(1)).toEqual(['eyes 13 12:00']);
  });

  test('overwrites by id, and ignores a time that has passed', async () => {
    await scheduler.schedule(reminder('eyes', 13, '14:00'));
    await scheduler.schedule(reminder('back', 13, '09:00'));
    expect(await arrivingWithin(WEEK)).toEqual([
      'neck 13 13:00',
      'eyes 13 14:00',
      'eyes 14 12:00',
    ]);
  });

  test('cancels one action', async () => {
    await scheduler.cancel('eyes');
    expect(await arrivingWithin(WEEK)).toEqual(['neck 13 13:00']);
  });

  test('cancels one day', async () => {
    await scheduler.cancelForDay('2027-01-13');
    expect(await arrivingWithin(WEEK)).toEqual(['eyes 14 12:00']);
  });

  test("replaces all reminders and leaves a break's end alone", async () => {
    await notifications.post({...reminder('end', 13), channel: 'breakEnd'});
    await scheduler.replaceAll([reminder('back', 15)], []);
    expect(await arrivingWithin(WEEK)).toEqual([
      'end 13 12:00',
      'back 15 12:00',
    ]);
  });

  test('reports the permission', async () => {
    expect(await scheduler.permissionState()).toBe('granted');
    permit('denied');
    expect(await scheduler.permissionState()).toBe('denied');
  });
});
