import { ignoreActivityError } from '../shareErrors';

it('ignores the rejection of a cancelled Save to Files', () => {
  expect(() => ignoreActivityError(new Error('activityError'))).not.toThrow();
});

it('rethrows any other rejection', () => {
  expect(() => ignoreActivityError(new Error('no data'))).toThrow('no data');
});
