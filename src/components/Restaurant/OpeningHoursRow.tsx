import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPEN_STATUS_COLORS } from './openStatusColors';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { ICON_SIZES, SPACING } from '../../theme';
import { getOpenStatus, type OpeningHours } from '../../utils/hours/openStatus';
import { getWeeklyHours } from '../../utils/hours/weeklyHours';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';

interface OpeningHoursRowProps {
  hours: OpeningHours;
}

/** The open status, which expands to the week's hours when they are known. */
export function OpeningHoursRow({ hours }: OpeningHoursRowProps): ReactElement {
  const now = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const status = getOpenStatus(hours, now);
  const days = getWeeklyHours(hours, now);
  const rowProps = {
    icon: Clock,
    label: status.label,
    labelColor: OPEN_STATUS_COLORS[status.kind],
  };

  if (days.length === 0) {
    return <ListRow {...rowProps} />;
  }
  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        accessibilityHint="Shows the week's hours"
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.days}>
          {days.map(({ dayLabel, rangeLabels }) => (
            <View key={dayLabel} accessible style={styles.day}>
              <AppText variant="bodyMedium">{dayLabel}</AppText>
              <AppText color="mutedText" style={styles.ranges}>
                {rangeLabels.join('\n')}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { gap: SPACING.xs, paddingLeft: ICON_SIZES.medium + SPACING.md, paddingBottom: SPACING.md },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  ranges: { flexGrow: 1, textAlign: 'right' },
});
