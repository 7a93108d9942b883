import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSourceInfo } from '../../hooks/search/useSourceInfo';
import { useLinking } from '../../hooks/useLinking';
import { AppText } from '../UI/AppText';
import { TouchTarget } from '../UI/TouchTarget';

export function SourceAttribution(): ReactElement | null {
  const sourceInfo = useSourceInfo();
  const { openUrl } = useLinking();
  if (sourceInfo === null) {
    return null;
  }

  const { attributionText, attributionUrl } = sourceInfo;
  const text = (
    <AppText variant="caption" color="mutedText" style={attributionUrl !== null && styles.linkText}>
      {attributionText}
    </AppText>
  );
  if (attributionUrl === null) {
    return text;
  }
  return (
    <TouchTarget
      role="link"
      aria-label={attributionText}
      onPress={() => openUrl(attributionUrl, "Couldn't open the link")}
      style={styles.link}
    >
      {text}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  linkText: { textDecorationLine: 'underline' },
});
