import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectQuickSpinRequestLabel } from '../../store/selectors/quickSpinLabels';
import { LastPositionNotice } from '../QuickSpin/LastPositionNotice';
import { AppText } from '../UI/AppText';

/** Names the options that the temporary wheel was filled with. */
export function QuickSpinCaption(): ReactElement {
  const requestLabel = useAppSelector(selectQuickSpinRequestLabel);
  return (
    <>
      <AppText variant="caption" color="onSecondary" isCentered>
        {requestLabel}
      </AppText>
      <LastPositionNotice />
    </>
  );
}
