import { act } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../src/core/deviceStore';

/** Call it before the app starts. The result runs each active poll once, as POLL_INTERVAL_MS passing would. */
export function trackPolls(): () => void {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const clearIntervalSpy = jest.spyOn(globalThis, 'clearInterval');
  return () => {
    const clearedTimers = clearIntervalSpy.mock.calls.map(([timer]) => timer);
    const polls = setIntervalSpy.mock.calls.filter(
      ([, delay], index) =>
        delay === POLL_INTERVAL_MS && !clearedTimers.includes(setIntervalSpy.mock.results[index].value),
    );
    act(() => polls.forEach(([runPoll]) => runPoll()));
  };
}
