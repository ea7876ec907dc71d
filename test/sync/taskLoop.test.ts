import { TaskLoop } from '@/sync/taskLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('merges the requests made during a run into one further run', async () => {
  const runTask = jest.fn(async () => undefined);
  const loop = new TaskLoop(runTask);
  await Promise.all([loop.requestRun(), loop.requestRun(), loop.requestRun()]);
  expect(runTask).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.setSystemTime(0);
  const runTimesMs: number[] = [];
  const loop = new TaskLoop(async () => {
    runTimesMs.push(Date.now());
    throw new Error('status=503');
  });
  await loop.requestRun();
  await jest.advanceTimersByTimeAsync(7000);
  expect(runTimesMs).toEqual([0, 1000, 3000, 7000]);
});

it('does not retry after stop', async () => {
  const runTask = jest.fn().mockRejectedValue(new Error('status=503'));
  const loop = new TaskLoop(runTask);
  await loop.requestRun();
  await loop.stop();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(runTask).toHaveBeenCalledTimes(1);
});
