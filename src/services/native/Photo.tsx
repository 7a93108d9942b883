import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoProps } from '../PlatformComponents';

export function Photo({ url, onError }: PhotoProps): ReactElement {
  return (
    <FastImage
      source={{ uri: url }}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
