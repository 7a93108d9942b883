import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import {
  selectAmbiguousRows,
  selectHasImportedCoordinates,
  selectMatchCounts,
} from '../../store/selectors/listImport';
import { selectNameSearchCenter } from '../../store/slices/searchSlice';
import type { ReviewRow } from '../../utils/listImport/reviewRow';
import { Notice } from '../UI/Notice';

export interface MatchActions {
  onChooseCity: () => void;
  onChooseBranch: (row: ReviewRow) => void;
}

export function MatchSummary({ onChooseCity, onChooseBranch }: MatchActions): ReactElement | null {
  const { foundCount, answeredCount } = useAppSelector(selectMatchCounts);
  const ambiguousRows = useAppSelector(selectAmbiguousRows);
  const choice = useAppSelector(selectNameSearchCenter);
  const usesChoice = !useAppSelector(selectHasImportedCoordinates);
  const centerName = choice.kind === 'near' ? 'you' : choice.locality.name;
  const message = `Found ${foundCount} of ${answeredCount}${usesChoice ? ` near ${centerName}` : ''}`;
  const [firstAmbiguousRow] = ambiguousRows;

  if (answeredCount === 0) {
    return null;
  }
  if (firstAmbiguousRow) {
    return (
      <Notice
        tone="success"
        message={`${message}, and maybe ${ambiguousRows.length} more`}
        action={{ label: 'Choose', onPress: () => onChooseBranch(firstAmbiguousRow) }}
      />
    );
  }
  if (foundCount > 0) {
    return <Notice tone="success" message={message} />;
  }
  const action = usesChoice ? { label: 'Try another city', onPress: onChooseCity } : undefined;
  return <Notice message={message} action={action} />;
}
