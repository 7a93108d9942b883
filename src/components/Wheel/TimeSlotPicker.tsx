import dayjs, { type Dayjs } from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '../../theme';
import { formatLocalDateTime, formatTimeOfDay } from '../../utils/hours/localTime';
import {
  getPlannableDays,
  getTimeSlots,
  isSamePlannedTime,
} from '../../utils/hours/plannedTimeOptions';
import type { VisitTime } from '../../utils/hours/visitTime';
import { Chip, ChipGroup } from '../UI/Chip';
import { SegmentedControl } from '../UI/SegmentedControl';

type DayPeriod = 'Morning' | 'Afternoon' | 'Evening';

interface TimeSlotPickerProps {
  visitTime: VisitTime;
  onSelect: (plannedTime: string) => void;
}

function getDayPeriod(time: Dayjs): DayPeriod {
  if (time.hour() < 12) {
    return 'Morning';
  }
  return time.hour() < 17 ? 'Afternoon' : 'Evening';
}

/** Reaches any half hour of the coming week in at most three taps: day, period and time. */
export function TimeSlotPicker({
  visitTime: { now, plannedTime },
  onSelect,
}: TimeSlotPickerProps): ReactElement {
  const initialTime = dayjs(plannedTime === null ? now : formatLocalDateTime(plannedTime));
  const [chosenDay, setChosenDay] = useState(initialTime);
  const [chosenPeriod, setChosenPeriod] = useState(getDayPeriod(initialTime));

  // A day or a period that has passed gives way to the first one that has not.
  const days = getPlannableDays(now);
  const shownDay = days.find(day => !day.isBefore(chosenDay, 'day')) ?? chosenDay;
  const slots = getTimeSlots(shownDay, now);
  const periods = [...new Set(slots.map(getDayPeriod))];
  const shownPeriod = periods.includes(chosenPeriod) ? chosenPeriod : (periods[0] ?? chosenPeriod);

  return (
    <View style={styles.picker}>
      <ChipGroup>
        {days.map(day => (
          <Chip
            key={day.valueOf()}
            role="radio"
            label={day.isSame(now, 'day') ? 'Today' : day.format('ddd D')}
            accessibilityLabel={day.isSame(now, 'day') ? 'Today' : day.format('dddd, MMMM D')}
            isSelected={day === shownDay}
            onPress={() => setChosenDay(day)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
      <View style={styles.slots}>
        {periods.length > 1 && (
          <SegmentedControl
            label="Time of day"
            options={periods.map(period => ({ value: period, label: period }))}
            selectedValue={shownPeriod}
            onSelect={setChosenPeriod}
          />
        )}
        <ChipGroup>
          {slots
            .filter(slot => getDayPeriod(slot) === shownPeriod)
            .map(slot => (
              <Chip
                key={slot.valueOf()}
                role="radio"
                label={formatTimeOfDay(slot)}
                isSelected={isSamePlannedTime(slot.format(), plannedTime)}
                onPress={() => onSelect(slot.format())}
                style={styles.chip}
              />
            ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  // Four columns, until large text needs more room.
  chip: { minWidth: '22.8%' },
  // Room for the periods and a whole evening, so that a change of day moves no chip above.
  slots: { gap: SPACING.sm, minHeight: 5 * MIN_TOUCH_TARGET + SPACING.md },
});
