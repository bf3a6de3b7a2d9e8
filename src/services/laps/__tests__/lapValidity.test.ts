import { aLap } from '../../../../test/builders';
import { recordsOf } from '../../records/snapshot';
import { isValidLap } from '../lapValidity';

it.each([true, false])('keeps the import’s verdict of %s when nobody has given one', (valid) => {
  expect(isValidLap(recordsOf([]), aLap({ valid }))).toBe(valid);
});

it.each([true, false])('lets a member’s verdict of %s override the import’s', (valid) => {
  const lap = aLap({ valid: !valid });
  const records = recordsOf([{ kind: 'lapValidity', record: { id: lap.id, valid } }]);

  expect(isValidLap(records, lap)).toBe(valid);
});
