import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchAnswers } from './typedAnswers';

const typed = [
  { question: 'Where?', position: 0, text: 'At home' },
  { question: 'When?', position: 1, text: 'Monday' },
];

test('answers follow a moved question and stay under a reworded one', () => {
  assert.deepEqual(matchAnswers(['When?', 'Where?'], typed).answers, ['Monday', 'At home']);
  assert.deepEqual(matchAnswers(['Where exactly?', 'When?', 'Why?'], typed).answers, [
    'At home',
    'Monday',
    '',
  ]);
});

test('the answer to a removed question is kept aside', () => {
  const { answers, unasked } = matchAnswers(['When?'], typed);
  assert.deepEqual([answers, unasked], [['Monday'], [typed[0]]]);
});

test('a question that is asked twice has two answers', () => {
  const twice = ['Why?', 'Why?'];
  assert.deepEqual(matchAnswers(twice, matchAnswers(twice, []).withAnswer(1, 'So')).answers, ['', 'So']);
});
