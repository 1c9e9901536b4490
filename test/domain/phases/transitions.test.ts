import {
  assertTransition,
  canEnterPhase,
  getSuggestedAction,
} from '../../../src/domain/phases/transitions';
import { METHODS } from '../../../src/types/compost';
import { assessOnDay } from '../../helpers/domain/assessment';

const PHASES = ['active', 'curing', 'soilIntegration', 'finished'];

function listTargetPhases(method, phase) {
  return PHASES.filter((target) => canEnterPhase({ method, phase }, target));
}

function listSuggestedActions({ guidance }) {
  return guidance.flatMap((card) => getSuggestedAction(card) ?? []);
}

it.each(METHODS.filter((method) => method !== 'bokashi'))(
  'lets an active %s project cure or finish',
  (method) => {
    expect(listTargetPhases(method, 'active')).toEqual(['curing', 'finished']);
  },
);

it('lets active bokashi enter soil integration or finish', () => {
  expect(listTargetPhases('bokashi', 'active')).toEqual([
    'soilIntegration',
    'finished',
  ]);
});

it.each([
  ['hot', 'curing'],
  ['bokashi', 'soilIntegration'],
])('lets a %s project in %s only finish', (method, phase) => {
  expect(listTargetPhases(method, phase)).toEqual(['finished']);
});

it.each(METHODS)('gives a finished %s project no transition', (method) => {
  expect(listTargetPhases(method, 'finished')).toEqual([]);
});

it('names both phases of a rejected transition', () => {
  expect(() =>
    assertTransition({ method: 'bokashi', phase: 'active' }, 'curing'),
  ).toThrow('This batch can’t move from Active to Curing.');
});

it.each([
  [13, []],
  [14, ['changePhase']],
])('after %i days of ferment, suggests %j', (day, expectedActions) => {
  expect(listSuggestedActions(assessOnDay(day, { method: 'bokashi' }))).toEqual(
    expectedActions,
  );
});
