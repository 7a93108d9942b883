import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import {
  isAccepted,
  type PastedName,
  type PastedNameStatus,
} from '../../utils/listImport/pastedNames';
import { LIST_FULL_MESSAGE } from '../../utils/lists/entryList';
import { MAX_NAME_LENGTH } from '../../utils/restaurant/restaurantSnapshot';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { Section } from '../UI/Section';

const MAX_ROW_COUNT = 50;

const STATUS_MESSAGES: Record<PastedNameStatus, string | null> = {
  new: null,
  duplicate: 'This name will be on the wheel more than once',
  tooLong: `Longer than ${MAX_NAME_LENGTH} characters`,
  listFull: LIST_FULL_MESSAGE,
};

interface PastedNameListProps {
  title: string;
  pastedNames: PastedName[];
}

export function PastedNameList({ title, pastedNames }: PastedNameListProps): ReactElement | null {
  if (pastedNames.length === 0) {
    return null;
  }
  return (
    <Section title={`${title} (${pastedNames.length})`}>
      {pastedNames.slice(0, MAX_ROW_COUNT).map((pastedName, index) => {
        const message = STATUS_MESSAGES[pastedName.status];
        return (
          <View key={index} accessible style={styles.row}>
            {isAccepted(pastedName) ? (
              <Icon icon={Check} color="success" />
            ) : (
              <Icon icon={X} color="linkText" />
            )}
            <View style={styles.text}>
              <AppText numberOfLines={2}>{pastedName.name}</AppText>
              {message !== null && (
                <AppText variant="caption" color="warning">
                  {message}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
      {pastedNames.length > MAX_ROW_COUNT && (
        <AppText color="mutedText">{`and ${pastedNames.length - MAX_ROW_COUNT} more`}</AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
