import { runInBatches } from './run-in-batches';

function* createTask() {
  yield 0.25;
  yield 0.5;
  return 'result';
}

test('no batch runs after the signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  expect(await runInBatches(createTask(), { signal: controller.signal, onProgress })).toBeNull();
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
