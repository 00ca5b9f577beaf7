import { NativeModules } from 'react-native';

const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = { launchImageLibrary };
const { photoPicker } = require('./photoPicker');

function pickPhotoWithResponse(response) {
  launchImageLibrary.mockImplementation((_options, callback) => callback(response));
  return photoPicker.pickPhoto();
}

test("returns the picked file with iOS's image/jpg corrected", async () => {
  const assets = [{ uri: 'file:///tmp/a.jpg', type: 'image/jpg' }];

  expect(await pickPhotoWithResponse({ assets })).toEqual({
    status: 'picked',
    uri: 'file:///tmp/a.jpg',
    mimeType: 'image/jpeg',
  });
});

test('reports a cancellation', async () => {
  expect(await pickPhotoWithResponse({ didCancel: true })).toEqual({ status: 'cancelled' });
});

test('reports a denied permission', async () => {
  expect(await pickPhotoWithResponse({ errorCode: 'permission' })).toEqual({ status: 'denied' });
});

test("rejects with the library's message on any other error", async () => {
  const response = { errorCode: 'others', errorMessage: 'Unsupported file type' };

  await expect(pickPhotoWithResponse(response)).rejects.toThrow('Unsupported file type');
});
