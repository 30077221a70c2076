import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/context/ServicesContext';
import { ToastProvider, useVisibleToast } from '@/context/ToastContext';
import { useFileExport } from '@/hooks/useFileExport';
import { advanceTime } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { createFakeFiles } from '@/test/fakes/files';

const BYTES = Uint8Array.of(1, 2, 3);
const FILE_NAME = 'report-2027-07-15-093005.pdf';
const CREATION_MS = 500;

function renderFileExport(options = {}) {
  const files = createFakeFiles();
  const services = { files, getNow: () => new Date(2027, 6, 15, 9, 30, 5) };
  const onExported = jest.fn();
  const createBytes = () => new Promise((resolve) => setTimeout(resolve, CREATION_MS, BYTES));
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ToastProvider>{children}</ToastProvider>
    </ServicesContext>
  );
  const hook = renderHook(
    () => ({
      ...useFileExport({ kind: 'pdf', baseName: 'report', createBytes, onExported, ...options }),
      toast: useVisibleToast(),
    }),
    { wrapper },
  );
  return { ...hook, files, onExported };
}

function startActions(...actions) {
  act(() => actions.forEach((action) => action()));
}

async function runActions(...actions) {
  startActions(...actions);
  await advanceTime(CREATION_MS);
}

test('save writes the bytes under a dated name', async () => {
  const { result, files } = renderFileExport();

  await runActions(result.current.save);

  expect(files.savedFiles).toEqual([{ name: FILE_NAME, kind: 'pdf', bytes: BYTES }]);
});

test('save is confirmed in a toast', async () => {
  const { result } = renderFileExport();

  await runActions(result.current.save);

  expect(result.current.toast).toEqual({ message: 'கோப்பு சேமிக்கப்பட்டது' });
});

test('share claims no outcome', async () => {
  const { result } = renderFileExport();

  await runActions(result.current.share);

  expect(result.current.toast).toBeUndefined();
});

test.each(['save', 'share'])('%s passes the file name to onExported', async (action) => {
  const { result, onExported } = renderFileExport();

  await runActions(result.current[action]);

  expect(onExported.mock.calls).toEqual([[FILE_NAME]]);
});

test('a cancelled save reports nothing', async () => {
  const { result, files, onExported } = renderFileExport();
  files.saveResult = 'cancelled';

  await runActions(result.current.save);

  expect(onExported).not.toHaveBeenCalled();
  expect(result.current).toMatchObject({ toast: undefined, busyAction: null });
});

test('busyAction names the running action', () => {
  const { result } = renderFileExport();

  startActions(result.current.share);

  expect(result.current.busyAction).toBe('share');
});

test('a double tap exports once', async () => {
  const { result, files } = renderFileExport();

  await runActions(result.current.share, result.current.share);

  expect(files.sharedFiles).toHaveLength(1);
});

test('leaving the screen while the file is created opens no sheet', async () => {
  const { result, files, unmount } = renderFileExport();
  startActions(result.current.share);

  unmount();
  await advanceTime(CREATION_MS);

  expect(files.sharedFiles).toEqual([]);
});

describe('after a failed share', () => {
  async function renderFailedShare(options = {}) {
    silenceErrorLog();
    const hook = renderFileExport(options);
    jest.spyOn(hook.files, 'shareFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await runActions(hook.result.current.share);
    return hook;
  }

  test('an error is shown and onExported is not called', async () => {
    const { result, onExported } = await renderFailedShare();

    expect(result.current.toast.message).toMatch(/^கோப்பைப் பகிர முடியவில்லை/);
    expect(onExported).not.toHaveBeenCalled();
  });

  test('getErrorMessage replaces the general message', async () => {
    const { result } = await renderFailedShare({ getErrorMessage: () => 'கோப்பு மிகப் பெரியது' });

    expect(result.current.toast).toEqual({ message: 'கோப்பு மிகப் பெரியது', isError: true });
  });

  test('a retry succeeds', async () => {
    const { result, files } = await renderFailedShare();

    await runActions(result.current.share);

    expect(files.sharedFiles).toHaveLength(1);
  });
});
