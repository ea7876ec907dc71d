import { systemClock } from '@/lib/services/clock';

it("returns the system's time", () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);
  expect(systemClock.getNowMs()).toBe(1234);
});

it("returns the system's time zone", () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Africa/Windhoek' } as never);
  expect(systemClock.getTimeZone()).toBe('Africa/Windhoek');
});
