import { render, screen } from '@testing-library/react-native';

import { Photo } from './Photo';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

const PHOTO_URL = 'https://example.com/r1.jpg';

it('loads the photo from its URL', () => {
  render(<Photo url={PHOTO_URL} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', { uri: PHOTO_URL });
});

it('reports a failed load', () => {
  const onError = jest.fn();
  render(<Photo url={PHOTO_URL} onError={onError} />);

  screen.root.props.onError();

  expect(onError).toHaveBeenCalledTimes(1);
});
