import { fireEvent, render, screen } from '@testing-library/react-native';

import { computeDayForecast } from '@/domain/forecast/compute-day-forecast';
import { useNow } from '@/hooks/use-system';

import { Timeline, type TimelineProps } from './timeline';
import { TimelineBand } from './timeline-band';

jest.mock('@/hooks/use-system');

const ZONE = 'America/Chicago';
const FORECAST = computeDayForecast({ date: '2027-11-12', lat: 45, lon: -93, zone: ZONE });

function renderTimeline(props: Partial<TimelineProps> = {}) {
  render(
    <Timeline
      forecast={FORECAST}
      display={{ zone: ZONE, clock: '12h' }}
      onPeriodPress={jest.fn()}
      {...props}
    />,
  );
}

describe('Timeline', () => {
  it('has a button for each period', () => {
    renderTimeline();

    expect(screen.getAllByRole('button')).toHaveLength(4);
  });

  it('passes the pressed period to onPeriodPress', () => {
    const onPeriodPress = jest.fn();
    renderTimeline({ onPeriodPress });

    fireEvent.press(screen.getByRole('button', { name: /^Major period, 9:34\sAM to 11:34\sAM/ }));

    expect(onPeriodPress).toHaveBeenCalledWith(FORECAST.periods[1]);
  });

  it('positions the current time along the day', () => {
    jest.mocked(useNow).mockReturnValue(Date.parse('2027-11-12T18:00:00-06:00'));
    renderTimeline({ showsCurrentTime: true });

    expect(screen.getByTestId('current-time-indicator')).toHaveStyle({ left: '75%' });
  });

  it('omits the current time when it is on another date', () => {
    jest.mocked(useNow).mockReturnValue(Date.parse('2027-11-13T00:00:00-06:00'));
    renderTimeline({ showsCurrentTime: true });

    expect(screen.queryByTestId('current-time-indicator')).toBeNull();
  });

  it('dims the periods that isHighlighted rejects', () => {
    renderTimeline({ isHighlighted: ({ kind, inDaylight }) => kind === 'major' && inDaylight });

    const emphases = screen.UNSAFE_getAllByType(TimelineBand).map(({ props }) => props.emphasis);
    expect(emphases).toEqual(['highlighted', 'dimmed', 'dimmed', 'dimmed']);
  });
});
