import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Text } from 'react-native';
import { CameraScanner } from '../src/device/CameraScanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const DENIED_FOR_GOOD = { ...DENIED, canAskAgain: false };

const { getCameraPermissionsAsync: look, requestCameraPermissionsAsync: ask } = jest.mocked(Camera);
const onScan = jest.fn();

function showScanner() {
  render(
    <CameraScanner
      onScan={onScan}
      fallback={(obstacle, retry) => <Text onPress={retry}>{obstacle}</Text>}
    >
      <Text>filming</Text>
    </CameraScanner>,
  );
}

async function camera() {
  await screen.findByText('filming');
  return screen.UNSAFE_getByType('CameraView');
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('with permission it reads QR codes, and asks nothing', async () => {
  look.mockResolvedValue(GRANTED);
  showScanner();

  fireEvent(await camera(), 'barcodeScanned', { data: 'https://example.com/b/token' });

  expect(onScan).toHaveBeenCalledWith('https://example.com/b/token');
  expect(ask).not.toHaveBeenCalled();
});

test.each([
  ['filming', GRANTED],
  ['denied', DENIED],
  ['blocked', DENIED_FOR_GOOD],
])('it asks only when the guest says so, and is then %s', async (outcome, answer) => {
  look.mockResolvedValue(UNASKED);
  ask.mockResolvedValue(answer);
  showScanner();
  const offer = await screen.findByText('unasked');
  expect(ask).not.toHaveBeenCalled();

  fireEvent.press(offer);

  await screen.findByText(outcome);
});

test("it notices permission that was given in the phone's settings", async () => {
  look.mockResolvedValueOnce(DENIED_FOR_GOOD).mockResolvedValue(GRANTED);
  showScanner();
  await screen.findByText('blocked');

  const [[, onAppState]] = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => onAppState('active'));

  await camera();
});

test('a module that throws leaves the camera unavailable', async () => {
  look.mockRejectedValue(new Error('No camera service'));
  showScanner();
  await screen.findByText('unavailable');
});

test('a permission request that throws leaves the camera unavailable', async () => {
  look.mockResolvedValue(UNASKED);
  ask.mockRejectedValue(new Error('No activity'));
  showScanner();

  fireEvent.press(await screen.findByText('unasked'));

  await screen.findByText('unavailable');
});

test('a camera that does not start is unavailable', async () => {
  look.mockResolvedValue(GRANTED);
  showScanner();

  fireEvent(await camera(), 'mountError', { message: 'In use' });

  await screen.findByText('unavailable');
});
