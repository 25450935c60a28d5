import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Platform } from 'react-native';
import { MapCanvas } from '../src/components/map/MapCanvas';
import { DateField } from '../src/components/ui/MomentFields';
import { config } from '../src/lib/config';
import { forgetSharedFiles, shareFile } from '../src/lib/files';
import { USER_ID, launch, serverWithSpace, tap } from './launch';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///tall.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const steps = {
    crop: jest.fn(() => steps),
    resize: jest.fn(() => steps),
    renderAsync: async () => ({
      width: 3000,
      height: 4000,
      saveAsync: async ({ format }) => ({ uri: `file:///cropped.${format}` }),
    }),
  };
  return { ImageManipulator: { manipulate: () => steps }, SaveFormat: { JPEG: 'jpeg' } };
});

async function openEditor(part) {
  const { memory, space } = serverWithSpace(USER_ID);
  memory.extra['PATCH /spaces/:id'] = ({ body }) =>
    Object.assign(space, JSON.parse(JSON.stringify(body)));
  return { space, services: await launch(`/host/spaces/${space.id}/${part}`, memory) };
}

async function pick(label, moment) {
  if (Platform.OS === 'ios')
    return fireEvent(await screen.findByLabelText(label), 'valueChange', {}, moment);
  await tap(new RegExp(`^${label}`));
  await act(async () => DateTimePickerAndroid.open.mock.calls.at(-1)[0].onValueChange({}, moment));
}

test("the platform's time picker sets a closing time, and midnight is 24:00", async () => {
  const { space } = await openEditor('hours');
  await pick('Monday, period 1: To', new Date(2024, 0, 15, 0, 0));
  await tap('Save');
  await waitFor(() =>
    expect(space.openingHours[0]).toEqual({ weekday: 1, open: '08:00', close: '24:00' }),
  );
});

test("the platform's date picker gives the date on the device's calendar", async () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-03-02" onChange={onChange} />);
  await pick('Date', new Date(2027, 2, 9, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});

test("dragging the map's pin moves the space", async () => {
  const { space } = await openEditor('location');
  const marker = (await screen.findByLabelText('Pin of the space')).findByType('Marker');
  expect(marker.props.draggable).toBe(true);
  fireEvent(marker, 'dragEnd', {
    nativeEvent: { coordinate: { latitude: -23.6, longitude: -46.7 } },
  });
  await tap('Save');
  await waitFor(() => expect(space).toMatchObject({ lat: -23.6, lng: -46.7 }));
});

test("with no Google key, Android shows no map and iOS shows Apple's", () => {
  const keyless = jest.replaceProperty(config, 'hasGoogleMaps', false);
  render(<MapCanvas label="Map" area={{ lat: 0, lng: 0, radiusKm: 1 }} />);
  keyless.restore();
  expect(screen.queryAllByLabelText('Map').map((map) => map.props.provider)).toEqual(
    Platform.select({ ios: [undefined], android: [] }),
  );
});

test('a chosen photo is cropped to 4:3, saved as JPEG and uploaded as a file', async () => {
  const { services } = await openEditor('photos');
  services.api.upload = jest.fn(async () => ({ key: 'new' }));
  await tap('Add photos');
  await waitFor(() => expect(services.api.upload).toHaveBeenCalled());
  expect(ImageManipulator.manipulate().crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 875,
    width: 3000,
    height: 2250,
  });
  expect(services.api.upload.mock.calls[0][2].uri).toBe('file:///cropped.jpeg');
});

test('a file is shared byte for byte, and forgotten at sign-out', async () => {
  await shareFile('saleta.csv', 'text/csv', Uint8Array.of(0xef, 0xbb, 0xbf, 0x41).buffer);
  const [uri, options] = shareAsync.mock.calls[0];
  expect([[...(await new File(uri).bytes())], options]).toEqual([
    [0xef, 0xbb, 0xbf, 0x41],
    { mimeType: 'text/csv' },
  ]);
  forgetSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

test('the back button closes a sheet, and not its screen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { memory, space } = serverWithSpace();
  await launch(`/spaces/${space.id}`, memory);
  await tap('Check availability');
  await screen.findByText('Availability');
  await act(async () => expect(listen.mock.calls.at(-1)[1]()).toBe(true));
  expect(screen.queryByText('Availability')).toBeNull();
  expect(screen.getByText('Sala Ipê')).toBeOnTheScreen();
});
