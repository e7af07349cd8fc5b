import { claimPlayback } from './playback';

test('a new claim pauses the previous player', () => {
  const pauseFirst = jest.fn();
  claimPlayback(pauseFirst);

  claimPlayback(jest.fn());

  expect(pauseFirst).toHaveBeenCalledTimes(1);
});

test('a released player is not paused', () => {
  const pause = jest.fn();
  claimPlayback(pause)();

  claimPlayback(jest.fn());

  expect(pause).not.toHaveBeenCalled();
});

test('a late release leaves the current claim in place', () => {
  const pauseSecond = jest.fn();
  const releaseFirst = claimPlayback(jest.fn());
  claimPlayback(pauseSecond);
  releaseFirst();

  claimPlayback(jest.fn());

  expect(pauseSecond).toHaveBeenCalledTimes(1);
});
