import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { useAppDispatch } from '../../store/hooks';
import { setPlannedTime } from '../../store/slices/spinsSlice';
import { SPACING } from '../../theme';
import type { VisitTime } from '../../utils/hours/visitTime';
import { Section } from '../UI/Section';
import { PlannedTimeChips } from '../Wheel/PlannedTimeChips';
import { TimeSlotPicker } from '../Wheel/TimeSlotPicker';

interface PlannedTimeSheetProps {
  visitTime: VisitTime;
  onClose: () => void;
}

export function PlannedTimeSheet({ visitTime, onClose }: PlannedTimeSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function choosePlannedTime(plannedTime: string | null): void {
    dispatch(setPlannedTime(plannedTime));
    onClose();
  }

  return (
    <Sheet title="When" headerAction={{ label: 'Cancel', onPress: onClose }} onClose={onClose}>
      <View style={styles.sections}>
        <PlannedTimeChips visitTime={visitTime} onSelect={choosePlannedTime} />
        <Section title="Another time">
          <TimeSlotPicker visitTime={visitTime} onSelect={choosePlannedTime} />
        </Section>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
});
