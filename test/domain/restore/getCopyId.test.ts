import fc from 'fast-check';
import { validate as isUuid } from 'uuid';
import {
  getCopyId,
  getOriginalId,
} from '../../../src/domain/restore/getCopyId';

it('derives a fixed id, so that a repeated restore adds no second copy', () => {
  expect(getCopyId('01a2f834-a960-7724-b337-000000000001')).toBe(
    '01a2f834-a960-7724-b337-9e3779b97f4c',
  );
});

it('returns a UUID, which the media route requires, for any id', () => {
  const property = fc.property(fc.oneof(fc.uuid(), fc.string()), (id) => {
    expect(isUuid(getCopyId(id))).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

it('is inverted by getOriginalId', () => {
  const property = fc.property(fc.uuid(), (id) => {
    expect(getOriginalId(getCopyId(id))).toBe(id);
  });
  fc.assert(property, { seed: 1 });
});
