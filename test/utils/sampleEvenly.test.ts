import { range } from 'd3-array';
import { sampleEvenly } from '../../src/utils/sampleEvenly';

it.each([0, 1, 2, 3, 4])('returns all of %i items if 4 fit', (itemCount) => {
  expect(sampleEvenly(range(itemCount), 4)).toEqual(range(itemCount));
});

it('spaces the sample from the first item to the last', () => {
  expect(sampleEvenly(range(10), 4)).toEqual([0, 3, 6, 9]);
});
