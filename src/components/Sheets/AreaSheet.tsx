import { type Locality, zipCodeSchema } from '@noshwheel/contract';
import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { SheetSearchField } from './SheetSearchField';
import { useLocalities } from '../../hooks/search/useLocalities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import { type CenterChoice, formatLocality, NEAR_ME } from '../../utils/search/areaChoice';
import { parseQueryName } from '../../utils/search/queryName';
import { formatPlaceCount } from '../../utils/text/countText';
import { ApiFailureNotice } from '../Search/ApiFailureNotice';
import { INVALID_ZIP_CODE_MESSAGE } from '../Search/searchStatusContent';
import { AppText } from '../UI/AppText';
import { ListRow } from '../UI/ListRow';

const PARTIAL_ZIP_CODE_PATTERN = /^\s*\d[\d\s-]*$/;

interface AreaSheetProps {
  title: string;
  onSelect: (choice: CenterChoice) => void;
  /** Without it, the sheet offers no zip code. */
  onSelectZipCode?: (zipCode: string) => void;
  onClose: () => void;
}

/** Picks the user's position, a city, a neighborhood or a zip code. The caller then closes it. */
export function AreaSheet({
  title,
  onSelect,
  onSelectZipCode,
  onClose,
}: AreaSheetProps): ReactElement {
  const [text, setText] = useState('');
  const zipCode = zipCodeSchema.safeParse(text).data;
  const isNumeric = zipCode !== undefined || PARTIAL_ZIP_CODE_PATTERN.test(text);
  const name = isNumeric ? null : parseQueryName(text);
  const { localities, isLoading, failure, retrySearch } = useLocalities(name);
  const label = onSelectZipCode ? 'City, neighborhood or zip code' : 'City or neighborhood';

  function getHint(): string | null {
    if (isNumeric && !onSelectZipCode) {
      return 'Type the name of a city or neighborhood';
    }
    if (isNumeric) {
      return zipCode ? null : INVALID_ZIP_CODE_MESSAGE;
    }
    if (name === null || failure || localities.length > 0) {
      return null;
    }
    return isLoading ? 'Searching…' : 'No US city or neighborhood has that name';
  }

  function renderLocality(locality: Locality): ReactElement {
    return (
      <ListRow
        key={`${locality.name} ${locality.latitude} ${locality.longitude}`}
        icon={MapPin}
        label={formatLocality(locality)}
        onPress={() => onSelect({ kind: 'locality', locality })}
      />
    );
  }

  const hint = getHint();
  useAnnouncement(localities.length > 0 ? `${formatPlaceCount(localities.length)} found` : hint);

  return (
    <Sheet
      title={title}
      headerAction={{ label: 'Cancel', onPress: onClose }}
      isFullHeight
      onClose={onClose}
    >
      <View style={styles.form}>
        <SheetSearchField label={label} placeholder={label} value={text} onChangeText={setText} />
        {failure && <ApiFailureNotice failure={failure} onRetry={retrySearch} />}
        {hint && <AppText color="mutedText">{hint}</AppText>}
      </View>
      {onSelectZipCode && zipCode && (
        <ListRow
          icon={MapPin}
          label={`Zip code ${zipCode}`}
          onPress={() => onSelectZipCode(zipCode)}
        />
      )}
      {localities.map(renderLocality)}
      <ListRow icon={Locate} label="Near me" onPress={() => onSelect(NEAR_ME)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, marginBottom: SPACING.md },
});
