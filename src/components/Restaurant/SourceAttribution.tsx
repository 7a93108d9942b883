import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSourceInfo } from '../../hooks/search/useSourceInfo';
import { useLinking } from '../../hooks/useLinking';
import { SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { TouchTarget } from '../UI/TouchTarget';

interface SourceAttributionProps {
  /** Shows only the first of the comma-separated credits. The screen must also show them all. */
  isAbbreviated?: boolean;
}

export function SourceAttribution({
  isAbbreviated = false,
}: SourceAttributionProps): ReactElement | null {
  const sourceInfo = useSourceInfo();
  const { openUrl } = useLinking();
  if (sourceInfo === null) {
    return null;
  }

  const { attributionText, attributionUrl } = sourceInfo;
  const text = (
    <AppText variant="caption" color="mutedText" isCentered style={styles.text}>
      {isAbbreviated ? attributionText.split(',')[0] : attributionText}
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
  link: { alignSelf: 'center', maxWidth: '100%' },
  text: { paddingVertical: SPACING.sm },
});
