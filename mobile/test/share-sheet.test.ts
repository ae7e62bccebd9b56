import { configureStore } from '@reduxjs/toolkit';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { baseApi } from '../src/api/base';
import { filesApi } from '../src/api/files';
import { deleteDeliveredFiles } from '../src/services/files/transfer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_TEXT = 'Name,Worked hours\nInês,49.5\n';
const CSV_HEADERS = {
  'content-type': 'text/csv; charset=utf-8',
  'content-disposition': 'attachment; filename="payroll.csv"',
};

function downloadExport(response) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response);
  const store = configureStore({
    reducer: { session: () => ({ token: 'token' }), [baseApi.reducerPath]: baseApi.reducer },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().concat(baseApi.middleware),
  });
  return store.dispatch(filesApi.endpoints.downloadFile.initiate({ path: '/exports/payroll' }));
}

const downloadCsv = (text) => downloadExport(new Response(text, { headers: CSV_HEADERS }));
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockClear();
});

test("an export reaches the share sheet with the server's name, type and bytes", async () => {
  await downloadCsv(CSV_TEXT);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/payroll\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await getSharedFile().text()).toBe(CSV_TEXT);
});

test('a repeated export replaces the earlier file of the same name', async () => {
  await downloadCsv(`${CSV_TEXT}João,6\n`);
  await downloadCsv(CSV_TEXT);

  expect(await getSharedFile().text()).toBe(CSV_TEXT);
});

test('a refused export opens no share sheet', async () => {
  const failure = { code: 'export_empty', message: 'Nobody matches this period and team.' };

  const { error } = await downloadExport(new Response(JSON.stringify(failure), { status: 422 }));

  expect(error).toMatchObject(failure);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('deleteDeliveredFiles removes the shared copy', async () => {
  await downloadCsv(CSV_TEXT);

  deleteDeliveredFiles();

  expect(getSharedFile().exists).toBe(false);
});
