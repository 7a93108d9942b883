import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RestaurantKey } from '../utils/lists/entryList';
import type { PickKind } from '../utils/wheel/pick';

export type RouteParams = {
  Wheel: undefined;
  /** An entry of either wheel. Without `pickKind`, it is the active list's last pick, reopened. */
  SpinResult: { entryId: string; pickKind?: PickKind };
  RestaurantSearch: undefined;
  FindByName: undefined;
  /** An entry of either wheel, or the search result that `openSearchResult` received. */
  RestaurantDetails: RestaurantKey;
  ReviewPage: { title: string; url: string };
  EntryList: undefined;
  /** Edits the entry, or without `entryId` adds a custom one, whose name starts as `name`. */
  EntryForm: { entryId?: string; name?: string } | undefined;
  /** The custom entry's form, which opens with a search for its name. */
  FindEntry: { entryId: string };
  PasteEntries: undefined;
  ImportReview: undefined;
  ImportRowForm: { rowId: number };
  Settings: undefined;
  About: undefined;
};

/** For `navigation.reset`: My list above the wheel, with every other screen closed. */
export const LIST_NAVIGATION_STATE = {
  index: 1,
  routes: [{ name: 'Wheel' as const }, { name: 'EntryList' as const }],
};

export type RouteProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
