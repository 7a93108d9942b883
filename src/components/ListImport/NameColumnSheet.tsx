import type { ReactElement } from 'react';

import type { NameColumnPrompt } from '../../hooks/listImport/useListInput';
import { normalizeLine, truncateText } from '../../utils/text/text';
import { Sheet } from '../Sheets/Sheet';
import { ListRow } from '../UI/ListRow';

const MAX_EXAMPLES_LENGTH = 80;

export function NameColumnSheet({ columns, onSelect, onClose }: NameColumnPrompt): ReactElement {
  return (
    <Sheet title="Which column has the names?" onClose={onClose}>
      {columns.map(({ index, examples }) => (
        <ListRow
          key={index}
          label={`Column ${index + 1}`}
          description={truncateText(normalizeLine(examples.join(' · ')), MAX_EXAMPLES_LENGTH)}
          onPress={() => onSelect(index)}
        />
      ))}
      <ListRow
        label="All of them"
        description="Each line lists several places"
        onPress={() => onSelect('all')}
      />
    </Sheet>
  );
}
