import { ApiError } from '@nearlight/common';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { NetworkError } from '../../core/apiErrors';
import { hideToast, useToastStore } from '../../core/toastStore';
import { useAction } from './useAction';

afterEach(() => {
  jest.restoreAllMocks();
  hideToast();
});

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

it('shows the failure as a toast when the component has unmounted', async () => {
  const { result, unmount } = renderHook(() => useAction(() => Promise.reject(new NetworkError())));

  act(() => result.current.run());
  unmount();

  await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/^No connection/));
});

it('shows no toast for a failure that errorText shows', async () => {
  const { result } = renderHook(() => useAction(() => Promise.reject(new NetworkError())));

  await act(async () => result.current.run());

  expect(useToastStore.getState().toast).toBeNull();
});
