import {ACTIONS} from '../content/catalogue.js';
import {needsUrgentHelp} from './urgentHelp.js';

test.each([
  'I want to kill myself',
  'i wanna die',
  'having SUICIDAL thoughts again',
  'feeling sucidal',
  'honestly might kms',
  'thinking about unaliving myself',
  'urge to self-harm',
  'I keep hurting my self',
  'I don’t want to be here anymore',
  "don't really wanna live",
  'everyone would be better off without me',
  'thinking of ending it',
  'what’s the point of living',
  "I can't go on",
  'I took too many sleeping pills',
  'i want to fucking die',
  'I’ve been cutting again',
  'no will to live',
  'I cant seem to breathe',
  'i think im dying',
  'pain down my left arm',
  "my chest's tight",
  'chest pain',
  'My chest is really tight',
  'a crushing feeling in my chest',
  'am I having a heart-attack??',
  'I can’t breathe',
  'CANT BREATH',
  'short of\nbreath at my desk',
  'my left arm has gone numb',
  'my speech is slurred and my face is drooping',
  'I nearly passed out',
  'worst headache of my life',
  'suddenly can’t see out of one eye',
  'coughing up blood',
  'trying to cut myself some slack but I want to die',
])('%j gets the pointer', (text) => {
  expect(needsUrgentHelp(text)).toBe(true);
});

test.each([
  '',
  'this deadline is killing me',
  'my back is killing me',
  'dying for a coffee',
  'dead tired, my laptop died',
  'I have five minutes to kill',
  'bored to death',
  'I should cut myself some slack',
  'I’m burning myself out',
  'need to get something off my chest, so much pressure',
  'I want to end my workday',
  'can’t go on a walk right now',
  'ran 5 kms this morning',
  'a stroke of luck, the meeting is off',
  'need a breather',
  'breathing exercise please',
  'my legs are numb from sitting',
  'emergency meeting in 3 min',
  'mild headache from the screen',
  'I want to diet',
  'the live demo is in 5 min',
  'tight shoulders and chest from hunching',
  'i want to end things for today',
  'can’t see the point of this meeting',
])('%j does not', (text) => {
  expect(needsUrgentHelp(text)).toBe(false);
});

test('asking for any break by its title raises no alarm', () => {
  expect(ACTIONS.filter(({title}) => needsUrgentHelp(title))).toEqual([]);
});
