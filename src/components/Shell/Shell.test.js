import {fireEvent, screen} from '@testing-library/react-native';
import Database from 'better-sqlite3';
import {readFileSync, writeFileSync} from 'node:fs';
import {disk} from '../../../test/disk';
import {kill, launchOnboarded, rows} from '../../../test/launch';
import {renderApp, tap, wait} from '../../../test/renderApp';

test('a new user takes a break from start to finish', async () => {
  await renderApp();
  await tap('Accept');
  await tap('1 min', 'radio');
  await tap('Suggest');
  await tap('Start');
  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  await wait(60);
  await tap('Better', 'radio');
  await tap('Save');
  expect(screen.getByRole('button', {name: 'Suggest'})).toBeVisible();
  expect(
    await rows('SELECT status, actualSec, feeling FROM sessions JOIN feedback'),
  ).toEqual([{status: 'completed', actualSec: 60, feeling: 'better'}]);
});

test('Start is not ignored while an Undo is being stored', async () => {
  await renderApp(await launchOnboarded());
  await tap('Suggest');
  await tap('Not this week');
  ['Undo', 'Start'].forEach((name) =>
    fireEvent.press(screen.getByRole('button', {name})),
  );
  await wait();
  expect(await screen.findByRole('timer')).toBeVisible();
});

test('a failed save says so, keeps the note and can be retried', async () => {
  await renderApp(await launchOnboarded());
  await tap('Suggest');
  await tap('Start');
  await tap('End early');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Door bell');
  disk.failWrites();
  await tap('Save');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Door bell');
  disk.failWrites(false);
  await tap('Save');
  expect(await rows('SELECT feeling, note FROM feedback')).toEqual([
    {feeling: 'unclear', note: 'Door bell'},
  ]);
});

test.each([
  [
    'damaged',
    () => writeFileSync(disk.path(), 'not a database'.repeat(99)),
    /could not be opened/,
  ],
  [
    'from a newer release',
    () => new Database(disk.path()).exec('PRAGMA user_version = 999').close(),
    /newer version/,
  ],
])(
  'a database that is %s is explained and left as it is',
  async (_, spoil, message) => {
    await launchOnboarded();
    await kill();
    const good = readFileSync(disk.path());
    spoil();
    const spoiled = disk.bytes();
    await renderApp();
    expect(screen.getByText(message)).toBeVisible();
    expect(disk.bytes().equals(spoiled)).toBe(true);

    writeFileSync(disk.path(), good);
    await tap('Try again');
    expect(screen.getByRole('button', {name: 'Suggest'})).toBeVisible();
  },
);
