import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

jest.useFakeTimers();

function renderSkeleton({ isAnimated }) {
  render(
    <Skeleton color="#ECE9F0" highlightColor="#F7F5F9" isAnimated={isAnimated}>
      <View />
    </Skeleton>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320, height: 96 } } });
}

// Fails when the patch in patches/ is not applied.
it('stretches the shimmer over the placeholder', () => {
  renderSkeleton({ isAnimated: true });

  expect(screen.UNSAFE_getByType('LinearGradient')).toHaveStyle({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
});

it('renders no shimmer when isAnimated is false', () => {
  renderSkeleton({ isAnimated: false });

  expect(screen.UNSAFE_queryByType('LinearGradient')).toBeNull();
});
