import { ApiError } from '@nearlight/common';
import { act, renderHook } from '@testing-library/react-native';
import { NetworkError } from '../../core/apiErrors';
import { useAction } from './useAction';

afterEach(() => jest.restoreAllMocks());

it.each([
  { error: new TypeError('value is undefined.'), logCount: 1 },
  { error: new ApiError('contentBlocked', ''), logCount: 0 },
  { error: new NetworkError(), logCount: 0 },
])('logs a failure with $error.name $logCount times', async ({ error, logCount }) => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { result } = renderHook(() => useAction(() => Promise.reject(error)));

  await act(async () => result.current.run());

  expect(warnSpy).toHaveBeenCalledTimes(logCount);
});
