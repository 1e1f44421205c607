import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CompareColumn } from '@/domain/compare/slot-selection';
import type { GatedAction } from '@/domain/entitlement/gates';
import type { LocationRefusal } from '@/domain/location/location-failure';
import type { Place, ZonedCoordinates } from '@/domain/location/place';
import type { CalendarDate } from '@/domain/time/types';

/** Where a chosen place goes: the active place, or a column of Compare. */
export type PlaceTarget = 'active' | CompareColumn;

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Compare: undefined;
  Spots: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CoordinateEntry: { target: PlaceTarget; locationRefusal?: LocationRefusal };
  /** `spotId` edits a spot; `coordinates` prefills a new one, which `target` then shows. */
  SpotForm: { spotId?: string; coordinates?: ZonedCoordinates; target?: PlaceTarget };
  /** Shows `place`, or else the active place. */
  Day: { date: CalendarDate; place?: Place };
  Paywall: { blockedAction?: GatedAction['type'] };
  SpotImport: undefined;
  Reminders: undefined;
  About: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
