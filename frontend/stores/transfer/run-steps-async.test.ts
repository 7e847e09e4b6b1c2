import { runStepsAsync } from './run-steps-async';

test('a pending task runs between the steps of a long computation', async () => {
  const log = [];
  let elapsedMilliseconds = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMilliseconds);
  function* computeInSteps() {
    elapsedMilliseconds += 100;
    yield 0.5;
    return 'result';
  }
  setTimeout(() => log.push('task'), 0);
  log.push(await runStepsAsync(computeInSteps(), (fraction) => log.push(fraction)));
  expect(log).toEqual([0.5, 'task', 'result']);
});
