import { getFullName } from '../contacts';

test.each([
  ['Maya', 'Alvarez', 'Maya Alvarez'],
  ['太郎', '山田', '山田 太郎'],
  ['민준', '김', '김 민준'],
  ['Amy', '陈', 'Amy 陈'],
  ['さくら', '', 'さくら'],
])('firstName=%s and lastName=%s read "%s"', (firstName, lastName, expectedName) => {
  expect(getFullName({ firstName, lastName })).toBe(expectedName);
});
