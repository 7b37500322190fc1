import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveCsv } from '@/services/save-csv';
import { useInstallation } from '@/stores/installation';
import { useSignIn } from '@/stores/sign-in';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(...parts) {
      this.uri = parts.join('/');
    }
  },
}));

const request = {
  path: '/room-events.csv',
  query: { from: '2027-03-01', roomId: undefined, type: 'check_in' },
  fileName: 'log.csv',
};

beforeEach(() => {
  jest.resetAllMocks();
  useInstallation.setState({ address: 'https://rooms.test' });
  useSignIn.setState({ token: 'signed-in' });
});

test('downloads the export as the administrator, and opens the share sheet', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => file);
  await saveCsv(request);
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'https://rooms.test/room-events.csv?from=2027-03-01&type=check_in',
    expect.anything(),
    { headers: { authorization: 'Bearer signed-in' }, idempotent: true },
  );
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/log.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('shares nothing when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('Connection lost'));
  await expect(saveCsv(request)).rejects.toThrow('did not answer');
  expect(shareAsync).not.toHaveBeenCalled();
});
