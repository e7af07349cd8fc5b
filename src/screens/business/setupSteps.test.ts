import { getNextStep } from './setupSteps';

test.each([
  ['location', ['hours', 'offer'], 'photos'],
  ['hours', ['offer'], 'offer'],
  ['location', [], 'summary'],
  ['hours', ['location'], 'summary'],
  ['offer', ['hours'], 'summary'],
])('after %s, with %j missing, comes %s', (step, missingRequirements, expectedStep) => {
  expect(getNextStep(step, missingRequirements)).toBe(expectedStep);
});
