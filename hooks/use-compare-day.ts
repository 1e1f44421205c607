import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { createAdjacentDateSelections } from '@/domain/compare/slot-selection';
import type { Place } from '@/domain/location/place';
import type { CalendarDate } from '@/domain/time/types';
import type { RootStackParamList } from '@/types/navigation';

import { useIsPro } from './use-pro-gate';
import { useStores } from './use-stores';
import { useToday } from './use-system';
import { useTimeDisplay } from './use-time-display';

/** Returns a function that opens Compare with `date` at `place` against an adjacent date. */
export function useCompareDay(place: Place, date: CalendarDate): () => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { compare } = useStores();
  const { zone } = useTimeDisplay(place.timeZone);
  const today = useToday(zone);
  const isPro = useIsPro();
  return () => {
    const selections = createAdjacentDateSelections({ place, date, zone }, { today, isPro });
    compare.setState({ selections });
    navigation.popTo('Tabs', { screen: 'Compare' });
  };
}
