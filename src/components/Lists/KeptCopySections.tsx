import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useKeptCopies } from '../../hooks/lists/useKeptCopies';
import { ListRow } from '../UI/ListRow';
import { Section } from '../UI/Section';

export function KeptCopySections(): ReactElement[] {
  const { storageKeys, retryCopy, saveCopy } = useKeptCopies();

  return storageKeys.map((storageKey, index) => (
    <Section
      key={storageKey}
      title={`Lists that couldn't be opened${index > 0 ? ` (${index + 1})` : ''}`}
    >
      <View>
        <ListRow
          icon={RotateCw}
          label="Try again"
          description="Adds what can be read to your lists"
          onPress={() => retryCopy(storageKey)}
        />
        <ListRow icon={Download} label="Save as a file" onPress={() => saveCopy(storageKey)} />
      </View>
    </Section>
  ));
}
