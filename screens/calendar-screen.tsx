import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CalendarContent } from '@/components/calendar/calendar-content';
import { ActivePlaceSelector } from '@/components/places/active-place-selector';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { isActionAllowed } from '@/domain/entitlement/gates';
import { useOpenCalendar } from '@/hooks/use-open-calendar';
import { useIsPro } from '@/hooks/use-pro-gate';

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const openCalendar = useOpenCalendar();
  const isAllowed = isActionAllowed({ type: 'openCalendar' }, useIsPro());

  if (!isAllowed) {
    return (
      <Screen title="Calendar">
        <ScrollContent>
          <EmptyState
            title="Your Pro plan has ended"
            message="The calendar comes back with Pro. Today, tomorrow and your saved spots are still here."
          >
            <Button label="See Pro plans" onPress={openCalendar} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title="Calendar" headerControls={<ActivePlaceSelector />}>
      <CalendarContent onDatePress={(date) => navigation.navigate('Day', { date })} />
    </Screen>
  );
}
