import { deviceClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-05T09:00:45Z') }));
afterEach(() => jest.useRealTimers());

it('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  deviceClock.subscribe(() => tickTimes.push(deviceClock.getNow().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-02-05T09:01:00.000Z', '2027-02-05T09:02:00.000Z']);
});

it('stops when the listener unsubscribes during a tick', () => {
  const listener = jest.fn((): void => unsubscribe());
  const unsubscribe = deviceClock.subscribe(listener);

  jest.advanceTimersByTime(300_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
