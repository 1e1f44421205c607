import { findCachedForecast } from '@/domain/forecast/forecast-cache';

import { listDates } from './date-range';
import { BATCH_BUDGET_MS, scheduleForecasts } from './forecast-scheduler';

function createQueries(lat: number) {
  const dates = listDates({ start: '2027-11-01', end: '2027-11-10' });
  return dates.map((date) => ({ date, lat, lon: -93, zone: 'America/Chicago' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  // Each reading advances the clock, so that a batch has time for two forecasts.
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += BATCH_BUDGET_MS / 2));
});

afterEach(() => {
  jest.runAllTimers();
  jest.restoreAllMocks();
});

it('computes nothing before it returns', () => {
  const queries = createQueries(1);
  scheduleForecasts(queries);
  expect(queries.filter(findCachedForecast)).toEqual([]);
});

it('ends a batch when its budget is spent', () => {
  const queries = createQueries(2);
  scheduleForecasts(queries);
  jest.runOnlyPendingTimers();
  expect(queries.filter(findCachedForecast)).toHaveLength(2);
});

it('reports the cached forecasts in query order', () => {
  const queries = createQueries(3);
  const onComplete = jest.fn();
  scheduleForecasts(queries, onComplete);
  jest.runAllTimers();
  expect(onComplete.mock.calls).toEqual([[queries.map(findCachedForecast)]]);
});

it('stops computing a canceled job', () => {
  const queries = createQueries(4);
  const cancelJob = scheduleForecasts(queries);
  jest.runOnlyPendingTimers();
  cancelJob();
  jest.runAllTimers();
  expect(queries.filter(findCachedForecast)).toHaveLength(2);
});

it('runs the next job after a canceled one', () => {
  const onComplete = jest.fn();
  const cancelJob = scheduleForecasts(createQueries(5));
  scheduleForecasts(createQueries(6), onComplete);
  cancelJob();
  jest.runAllTimers();
  expect(onComplete).toHaveBeenCalledTimes(1);
});
