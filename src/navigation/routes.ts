import type { SearchResult } from '@noshwheel/contract';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { WheelEntry } from '../utils/lists/wheelEntry';

/** `saved` is the active list; `temporary` is the wheel of a quick spin. */
export type WheelKind = 'saved' | 'temporary';

/** How the entry on the Result screen was selected. */
export type SelectionKind = 'spin' | 'lastEntry' | 'onlyMatch';

export type RouteParams = {
  /** `requestedSpin` starts a spin on arrival. */
  Wheel: { requestedSpin?: WheelKind } | undefined;
  SpinResult: { entry: WheelEntry; wheelKind: WheelKind; selectionKind: SelectionKind };
  RestaurantSearch: { showFilters: boolean } | undefined;
  RestaurantDetails: { restaurant: SearchResult | WheelEntry };
  ReviewPage: { title: string; url: string };
  EntryList: undefined;
  /** Edits `entry`, or adds a custom entry without it. */
  EntryForm: { entry: WheelEntry } | undefined;
  PasteEntries: undefined;
  Settings: undefined;
};

export type RouteProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
