import fc from 'fast-check';
import {disk} from '../../test/disk';
import {blankExperiment} from '../rules/experiment';
import {write} from './connection';
import {emptyTables} from './erasure';
import {deleteExperiment, saveExperiment} from './experiments';

const IDS = Array.from({length: 40}, (_, index) => `e${index}`);
const wordOf = (id) => `secret-${id}.`;

// Enough rewriting that SQLite moves rows between pages, which leaves stray copies.
const edits = fc.array(
  fc.tuple(fc.constantFrom(...IDS), fc.integer({min: 1, max: 45})),
  {minLength: 120, maxLength: 120},
);
const store = (history) =>
  write(async (db) => {
    for (const [id, words] of history) {
      const observation = wordOf(id).repeat(words);
      await saveExperiment(db, {...blankExperiment(id, 0), observation});
    }
  });
const RUNS = {numRuns: 25, unbiased: true, endOnFailure: true};

test('a deleted experiment leaves no text in the bytes of the database or its journal', () =>
  fc.assert(
    fc.asyncProperty(edits, async (history) => {
      await store(history);
      expect(disk.bytes().includes('secret')).toBe(true);
      for (const id of IDS) {
        await deleteExperiment(id);
        expect(disk.bytes().includes(wordOf(id))).toBe(false);
      }
    }),
    RUNS,
  ));

test('nor does emptying every table', () =>
  fc.assert(
    fc.asyncProperty(edits, async (history) => {
      await store(history);
      await write(emptyTables);
      expect(disk.bytes().includes('secret')).toBe(false);
    }),
    RUNS,
  ));
