import { NativeModules } from 'react-native';

const pick = jest.fn();
NativeModules.RNDocumentPicker = { pick };
const { documentPicker } = require('./documentPicker');

const createNativeError = code => Object.assign(new Error(code), { code });

test('returns a file whose type the system does not know', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/1', size: 120, type: null }]);

  expect(await documentPicker.pickDocument()).toEqual({
    status: 'picked',
    uri: 'content://files/1',
    sizeBytes: 120,
  });
});

test('reports a cancellation', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await documentPicker.pickDocument()).toEqual({ status: 'cancelled' });
});

test('rejects on any other error', async () => {
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(documentPicker.pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
