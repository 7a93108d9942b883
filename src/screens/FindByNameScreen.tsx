import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SourceAttribution } from '../components/Restaurant/SourceAttribution';
import { NameSearch } from '../components/Search/NameSearch';
import { NameSearchCenterChip, NameSearchCenterSheet } from '../components/Search/NameSearchCenter';
import { SearchFooter } from '../components/Search/SearchFooter';
import { SearchResultRow } from '../components/Search/SearchResultRow';
import { Button } from '../components/UI/Button';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { SearchField } from '../components/UI/SearchField';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import type { RouteProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectNameSearchCenter } from '../store/slices/searchSlice';
import { SPACING } from '../theme';
import { MAX_NAME_LENGTH } from '../utils/restaurant/restaurantSnapshot';
import { parseQueryName } from '../utils/search/queryName';
import { normalizeLine, truncateText } from '../utils/text/text';

/** Longer than the usual gap between two keystrokes, since Yelp bills each request. */
const DEBOUNCE_MS = 500;

export function FindByNameScreen({ navigation }: RouteProps<'FindByName'>): ReactElement {
  const now = useCurrentTime();
  const centerChoice = useAppSelector(selectNameSearchCenter);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const [text, setText] = useState('');
  const ownName = truncateText(normalizeLine(text), MAX_NAME_LENGTH);
  const typedName = parseQueryName(text);
  const [requestedName, flushName] = useDebouncedValue(typedName, DEBOUNCE_MS);

  return (
    <Screen
      overlay={isChoosingCity && <NameSearchCenterSheet onClose={() => setIsChoosingCity(false)} />}
    >
      <ScreenHeader title="Find by name" />
      <View style={styles.field}>
        <SearchField
          label="Restaurant name"
          placeholder="Restaurant name"
          value={text}
          onChangeText={setText}
          onSubmitEditing={flushName}
          autoFocus
          autoCapitalize="words"
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        >
          <View style={styles.control}>
            <NameSearchCenterChip onPress={() => setIsChoosingCity(true)} />
          </View>
          <View>
            <NameSearch
              centerChoice={centerChoice}
              hasTypedName={typedName !== null}
              requestedName={requestedName}
              onChooseCity={() => setIsChoosingCity(true)}
              renderSuggestion={(suggestion, originName) => (
                <SearchResultRow
                  key={suggestion.providerId}
                  searchResult={suggestion}
                  originName={originName}
                  now={now}
                  isStreetShown
                />
              )}
            />
          </View>
          {ownName !== '' && (
            <Button
              variant="text"
              icon={Plus}
              label={`Add “${ownName}” as my own`}
              onPress={() => navigation.navigate('EntryForm', { name: ownName })}
              style={styles.control}
            />
          )}
          {typedName !== null && <SourceAttribution />}
        </ScrollView>
      </KeyboardAvoidingView>
      <SearchFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg },
  control: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
});
