import { trigger } from 'react-native-haptic-feedback';

import { createHapticsService } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());

it('triggers at most one tick every 60 ms', () => {
  const haptics = createHapticsService();

  for (let elapsedMs = 0; elapsedMs <= 120; elapsedMs += 10) {
    haptics.triggerTick();
    jest.advanceTimersByTime(10);
  }

  expect(trigger.mock.calls).toEqual([['selection'], ['selection'], ['selection']]);
});

it('triggers the success feedback immediately after a tick', () => {
  const haptics = createHapticsService();

  haptics.triggerTick();
  haptics.triggerSuccess();

  expect(trigger).toHaveBeenLastCalledWith('notificationSuccess');
});
