import { RenderQueue } from './renderQueue';

const INTERACTIVE = { priority: 'interactive' };
const BACKGROUND = { priority: 'background' };

let queue;
let events;

/** Each step uses up a whole time slice. */
function createJob(name, stepCount) {
  return function* () {
    try {
      for (let step = 1; step <= stepCount; step++) {
        events.push(`${name} ${step}`);
        jest.setSystemTime(Date.now() + 100);
        yield;
      }
      return name;
    } finally {
      events.push(`${name} cleanup`);
    }
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  queue = new RenderQueue(() => ({}));
  events = [];
});
afterEach(() => jest.useRealTimers());

test('runs jobs of one priority in order, without interleaving', () => {
  queue.enqueue(createJob('first', 2), INTERACTIVE);
  queue.enqueue(createJob('second', 1), INTERACTIVE);
  jest.runAllTimers();
  expect(events).toEqual(['first 1', 'first 2', 'first cleanup', 'second 1', 'second cleanup']);
});

test('returns to the event loop after a time slice', () => {
  queue.enqueue(createJob('long', 3), INTERACTIVE);
  jest.runOnlyPendingTimers();
  expect(events).toEqual(['long 1']);
});

test('an interactive job preempts a background job, which then starts again', async () => {
  const thumbnail = queue.enqueue(createJob('thumbnail', 2), BACKGROUND);
  jest.runOnlyPendingTimers();
  queue.enqueue(createJob('viewer', 1), INTERACTIVE);
  jest.runAllTimers();

  expect(events).toEqual([
    'thumbnail 1',
    'thumbnail cleanup',
    'viewer 1',
    'viewer cleanup',
    'thumbnail 1',
    'thumbnail 2',
    'thumbnail cleanup',
  ]);
  await expect(thumbnail).resolves.toBe('thumbnail');
});

test('aborting cleans up at once and runs no further step', async () => {
  const controller = new AbortController();
  const result = queue.enqueue(createJob('job', 3), { ...INTERACTIVE, signal: controller.signal });
  jest.runOnlyPendingTimers();
  controller.abort();
  expect(events).toEqual(['job 1', 'job cleanup']);

  jest.runAllTimers();
  expect(events).toHaveLength(2);
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('rejects a job whose signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const result = queue.enqueue(createJob('job', 1), { ...INTERACTIVE, signal: controller.signal });
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('a failure to create the surface rejects only the current job', async () => {
  const createSurface = jest
    .fn(() => ({}))
    .mockImplementationOnce(() => {
      throw new Error('No GPU context.');
    });
  queue = new RenderQueue(createSurface);
  const results = Promise.allSettled(
    ['first', 'second'].map((name) => queue.enqueue(createJob(name, 1), INTERACTIVE)),
  );
  jest.runAllTimers();
  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
