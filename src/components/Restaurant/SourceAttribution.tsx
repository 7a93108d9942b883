import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSourceInfo } from '../../hooks/search/useSourceInfo';
import { useLinking } from '../../hooks/useLinking';
import { SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { TouchTarget } from '../UI/TouchTarget';

interface SourceAttributionProps {
  isCentered?: boolean;
}

export function SourceAttribution({
  isCentered = false,
}: SourceAttributionProps): ReactElement | null {
  const sourceInfo = useSourceInfo();
  const { openUrl } = useLinking();
  if (sourceInfo === null) {
    return null;
  }

  const { attributionText, attributionUrl } = sourceInfo;
  const text = (
    <AppText
      variant="caption"
      color="mutedText"
      isCentered={isCentered}
      style={attributionUrl !== null && styles.linkText}
    >
      {attributionText}
    </AppText>
  );
  if (attributionUrl === null) {
    return <View style={isCentered && styles.centered}>{text}</View>;
  }
  return (
    <TouchTarget
      role="link"
      aria-label={attributionText}
      onPress={() => openUrl(attributionUrl, "Couldn't open the link")}
      style={[styles.link, isCentered && styles.centered]}
    >
      {text}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  centered: { alignSelf: 'center', paddingVertical: SPACING.sm },
  linkText: { textDecorationLine: 'underline' },
});
