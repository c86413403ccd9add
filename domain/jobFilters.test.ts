import assert from 'node:assert/strict';
import { test } from 'node:test';

import { activeGroups, tidyFilters, toggleArea, waysOut, withoutGroup } from './jobFilters';

test('Monday is a filter; empty lists, blank times and the default sort are not', () => {
  const filters = { day: [0], type: [], startFrom: '', fitsMe: false, sort: 'fit' };
  assert.deepEqual(tidyFilters(filters), { day: [0] });
  assert.deepEqual(activeGroups(filters), ['day']);
});

test('clearing the filters keeps the sort', () => {
  assert.deepEqual(withoutGroup({ day: [1], startTo: '12:00', sort: 'pay' }, 'all'), { sort: 'pay' });
});

test('a district splits when one of its neighbourhoods is removed, and joins when it is back', () => {
  const split = toggleArea(['d06'], 'n31');
  assert.deepEqual(split, ['n28', 'n29', 'n30', 'n32']);
  assert.deepEqual(toggleArea(split, 'n31'), ['d06']);
  assert.deepEqual(toggleArea(['n01', 'n31'], 'd06'), ['n01', 'd06']);
  assert.deepEqual(toggleArea(['n01', 'd06'], 'd06'), ['n01']);
});

test('ways out lead to jobs, the widest first', () => {
  const filters = { day: [1], neighbourhood: ['d06'], fitsMe: true };
  const none = { day: 0, start: 0, neighbourhood: 0, type: 0, fitsMe: 0, all: 0 };
  assert.deepEqual(waysOut(filters, { ...none, day: 2, neighbourhood: 12, all: 12 }), [
    { group: 'neighbourhood', count: 12 },
    { group: 'day', count: 2 },
  ]);
  assert.deepEqual(waysOut(filters, { ...none, all: 5 }), [{ group: 'all', count: 5 }]);
  assert.deepEqual(waysOut(filters, none), []);
});
