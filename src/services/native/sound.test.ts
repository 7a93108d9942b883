import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { createSoundService } from './sound';

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => ({ play: jest.fn(), release: jest.fn() })),
    { MAIN_BUNDLE: '/Noshwheel.app', setCategory: jest.fn() },
  ),
);

jest.useFakeTimers();

function startPlayback() {
  const stopPlayback = createSoundService().playSpinSound();
  const [, , completeLoad] = Sound.mock.lastCall;
  return { clip: Sound.mock.results.at(-1).value, completeLoad, stopPlayback };
}

it.each([
  ['ios', false],
  ['android', true],
])('on %s sets the Ambient category with mixWithOthers %s', (platform, expectedMixWithOthers) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createSoundService();

  expect(Sound.setCategory).toHaveBeenLastCalledWith('Ambient', expectedMixWithOthers);
});

it('loads spin.mp3 from the main bundle', () => {
  startPlayback();

  expect(Sound).toHaveBeenLastCalledWith('spin.mp3', '/Noshwheel.app', expect.any(Function));
});

it('plays the clip once it has loaded', () => {
  const { clip, completeLoad } = startPlayback();

  completeLoad(null);

  expect(clip.play).toHaveBeenCalledTimes(1);
  expect(clip.release).not.toHaveBeenCalled();
});

it('does not play a clip that failed to load', () => {
  const { clip, completeLoad } = startPlayback();

  completeLoad({ message: 'resource not found' });

  expect(clip.play).not.toHaveBeenCalled();
});

it('releases the clip when playback completes', () => {
  const { clip, completeLoad } = startPlayback();
  clip.play.mockImplementation(onEnd => onEnd(true));

  completeLoad(null);

  expect(clip.release).toHaveBeenCalledTimes(1);
});

it('releases the clip when stopped during playback', () => {
  const { clip, completeLoad, stopPlayback } = startPlayback();
  completeLoad(null);

  stopPlayback();

  expect(clip.release).toHaveBeenCalledTimes(1);
});

it('releases without playing a clip that was stopped while loading', () => {
  const { clip, completeLoad, stopPlayback } = startPlayback();
  stopPlayback();
  clip.release.mockClear();

  completeLoad(null);

  expect(clip.play).not.toHaveBeenCalled();
  expect(clip.release).toHaveBeenCalledTimes(1);
});

it('releases a clip that has not completed after 6 s', () => {
  const { clip, completeLoad } = startPlayback();
  completeLoad(null);

  jest.advanceTimersByTime(6000);

  expect(clip.release).toHaveBeenCalledTimes(1);
});
