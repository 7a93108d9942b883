import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPEN_STATUS_COLORS } from './openStatusColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { ICON_SIZES, SPACING } from '../../theme';
import { getOpenStatus, getVisitOpenStatus, type OpeningHours } from '../../utils/hours/openStatus';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';
import { getWeeklyHours, type HoursRow } from '../../utils/hours/weeklyHours';
import { AppText } from '../UI/AppText';
import { ListRow } from '../UI/ListRow';

interface OpeningHoursRowsProps {
  hours: OpeningHours;
  visitTime: VisitTime;
}

/** The status at present and at the planned time, and the week's hours as far as they are known. */
export function OpeningHoursRows({ hours, visitTime }: OpeningHoursRowsProps): ReactElement {
  const { now, plannedTime } = visitTime;
  const openStatus = getOpenStatus(hours, now);
  const plannedStatusText =
    plannedTime === null
      ? undefined
      : `${formatPlannedTime(plannedTime, now)}: ${getVisitOpenStatus(hours, visitTime).label}`;
  const rows = getWeeklyHours(hours, now);

  return (
    <>
      <ListRow
        icon={Clock}
        label={openStatus.label}
        labelColor={OPEN_STATUS_COLORS[openStatus.kind]}
        description={plannedStatusText}
      />
      {rows.length > 0 && (
        <View style={styles.week}>
          {rows.map(row => (
            <DayRow key={row.dayLabel} {...row} />
          ))}
        </View>
      )}
    </>
  );
}

function DayRow({ dayLabel, rangeLabels, isCurrent }: HoursRow): ReactElement {
  const hasLargeText = useHasLargeText();
  const variant = isCurrent ? 'bodyStrong' : 'body';
  const color = isCurrent ? 'text' : 'mutedText';
  return (
    <View accessible testID="hours-row" style={!hasLargeText && styles.day}>
      <AppText variant={variant} color={color}>
        {dayLabel}
      </AppText>
      <View style={styles.ranges}>
        {rangeLabels.map((label, index) => (
          <AppText key={label} variant={variant} color={color} style={styles.range}>
            {index < rangeLabels.length - 1 ? `${label},` : label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: 6, paddingLeft: ICON_SIZES.medium + SPACING.md, paddingBottom: SPACING.md },
  day: { flexDirection: 'row', columnGap: SPACING.md },
  ranges: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  range: { flexShrink: 1, textAlign: 'right' },
});
