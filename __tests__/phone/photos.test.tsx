import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';

import { App } from '../../App';
import { appLogbook } from '../../src/services/logbook/appLogbook';
import { restoreDrafts, useDrafts } from '../../src/store/drafts';
import { useToast } from '../../src/ui/toasts';
import { renderApp, storedRecords } from '../support/renderApp';
import { IN_NAPLES, westernMed } from '../support/westernMed';

const mockFiles = new Set<string>();
const mockPhone = { decoding: Promise.resolve(), bitmaps: 0, full: false };

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let size = { width: 4032, height: 3024 };
      const context = {
        resize: (to) => ((size = to), context),
        release() {},
        async renderAsync() {
          await mockPhone.decoding;
          if (uri.includes('broken')) throw new Error('Could not load the image');
          mockPhone.bitmaps++;
          return {
            ...size,
            release: () => mockPhone.bitmaps--,
            async saveAsync() {
              if (mockPhone.full) throw new Error('write failed: ENOSPC (No space left on device)');
              return { uri: 'file:///cache/copy.jpg' };
            },
          };
        },
      };
      return context;
    },
  },
}));
jest.mock('../../src/services/files/documents', () => ({
  documents: {
    adopt: async (_uri, path) => void mockFiles.add(path),
    exists: async (path) => mockFiles.has(path),
    remove: async (path) => void mockFiles.delete(path),
    uriOf: async (path) => (mockFiles.has(path) ? `file:///documents/${path}` : null),
  },
}));

const { requestCameraPermissionsAsync, launchCameraAsync, launchImageLibraryAsync, getPendingResultAsync } =
  picker as unknown as Record<string, jest.Mock>;
const EDITOR: [string, object] = ['EntryEditor', { cruiseId: 'med' }];
const NAPLES: [string, object] = ['Stop', { stopId: 'naples' }];

const picked = (...names: string[]) => ({
  canceled: false,
  assets: names.map((name) => ({
    uri: `file:///cache/${name}.heic`,
    exif: { DateTimeOriginal: '2027:05:17 11:58:02' },
  })),
});
const open = (at: [string, object]) =>
  renderApp({ now: IN_NAPLES, logbook: { ...westernMed(), entry: [], photo: [] }, at });
const press = async (name: string) => void fireEvent.press(await screen.findByRole('button', { name }));
const write = async (text: string) => fireEvent.changeText(await screen.findByLabelText('Your entry'), text);

async function save() {
  await press('Save');
  await screen.findByText('Entry saved');
  return storedRecords();
}

/** Only what was stored outlives this. */
async function killAndStart() {
  await act(async () => screen.unmount());
  useDrafts.setState({ drafts: new Map() });
  render(<App />);
  await act(restoreDrafts);
}

beforeEach(async () => {
  useToast.setState({ toast: null });
  mockFiles.clear();
  Object.assign(mockPhone, { decoding: Promise.resolve(), bitmaps: 0, full: false });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  getPendingResultAsync.mockResolvedValue(null);
  launchCameraAsync.mockReset();
  await AsyncStorage.clear();
});

it('explains a denied camera, with a way to the settings, and keeps the text', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await open(EDITOR);
  await write('Vesuvius');
  await press('Camera');
  expect(await screen.findByText('No access to the camera')).toBeOnTheScreen();
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Vesuvius');
});

it('waits for photos that are still being copied, and saves what is typed meanwhile', async () => {
  let finish;
  mockPhone.decoding = new Promise((resolve) => (finish = resolve));
  launchImageLibraryAsync.mockResolvedValue(picked('a', 'b'));
  await open(EDITOR);
  await press('Library');
  await press('Save');
  await press('Save');
  await screen.findByText('Saving as soon as the photos are in');
  await write('A last word');
  await act(async () => finish());
  await screen.findByText('Entry saved');

  const { entry, photo } = await storedRecords();
  expect(entry).toMatchObject([{ text: 'A last word', stopId: 'naples' }]);
  expect(photo).toMatchObject(Array(2).fill({ width: 2560, height: 1920, takenAt: '2027-05-17T11:58' }));
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 10 }));
  expect([mockFiles.size, mockPhone.bitmaps]).toEqual([4, 0]);
});

it('calls a waiting save off when the disk is full, and says so', async () => {
  mockPhone.full = true;
  launchImageLibraryAsync.mockResolvedValue(picked('a'));
  await open(EDITOR);
  await write('Vesuvius');
  await press('Library');
  await press('Save');
  expect(await screen.findByText(/enough storage, so 1 photo was left out/)).toBeOnTheScreen();
  expect((await storedRecords()).entry).toEqual([]);
  expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Vesuvius');
});

it('adds a stop’s other photos where one can’t be read', async () => {
  launchImageLibraryAsync.mockResolvedValue(picked('a', 'broken', 'c'));
  await open(NAPLES);
  await press('Add photos');
  await press('Library');
  expect(await screen.findByText("2 photos added. 1 file couldn't be read as a picture.")).toBeOnTheScreen();
  expect((await storedRecords()).photo).toMatchObject([{ ownerId: 'naples' }, { ownerId: 'naples' }]);
  expect(mockFiles.size).toBe(4);
});

it('saves no empty entry, and keeps the draft where the write fails', async () => {
  await open(EDITOR);
  await press('Save');
  await screen.findByText(/^Write something/);

  await write('Vesuvius');
  jest.spyOn(appLogbook(), 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  await screen.findByText(/enough storage, so nothing was saved/);
  expect([...useDrafts.getState().drafts.values()]).toMatchObject([{ value: { text: 'Vesuvius' } }]);
  expect((await save()).entry).toMatchObject([{ text: 'Vesuvius' }]);
});

it('goes on copying a draft’s photos after a kill', async () => {
  mockPhone.decoding = new Promise(() => undefined);
  launchImageLibraryAsync.mockResolvedValue(picked('a', 'b'));
  await open(EDITOR);
  await press('Library');
  await screen.findByText('2 of 10');
  mockPhone.decoding = Promise.resolve();
  await killAndStart();
  await press('Continue');
  expect((await save()).photo.filter(({ localUri }) => mockFiles.has(localUri))).toHaveLength(2);
});

it('opens a stop’s photo in the viewer, with a placeholder for a missing file', async () => {
  await renderApp({ now: IN_NAPLES, logbook: westernMed(), at: NAPLES });
  fireEvent.press((await screen.findAllByRole('button', { name: 'Open photo' }))[0]);
  await press('Next photo');
  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  expect(await screen.findByText('Photo missing')).toBeOnTheScreen();
});

describe('killed with the camera open', () => {
  async function openCameraAndDie(result: unknown) {
    launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await press('Camera');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    getPendingResultAsync.mockResolvedValueOnce(result);
    await killAndStart();
  }

  it.each([
    ['with the photo that the system kept', picked('taken'), 3],
    ['where the system kept none', null, 2],
  ])('brings the writing back %s', async (_, result, count) => {
    const words = 'word '.repeat(300);
    launchImageLibraryAsync.mockResolvedValue(picked('a', 'b'));
    await open(EDITOR);
    await write(words);
    fireEvent.press(screen.getByRole('radio', { name: 'Wonderful' }));
    await press('Library');
    await screen.findByRole('button', { name: 'Photo 2 of 2' });
    await openCameraAndDie(result);

    if (!result) await press('Continue');
    await screen.findByRole('button', { name: `Photo ${count} of ${count}` });
    const { entry, photo } = await save();
    expect(entry).toMatchObject([{ text: words, mood: 5, stopId: 'naples' }]);
    expect(photo.filter(({ localUri }) => mockFiles.has(localUri))).toHaveLength(count);
    expect(await AsyncStorage.getItem('pickTarget')).toBeNull();
  });

  it('brings the photo back to an editor that was still untouched', async () => {
    await open(['EntryEditor', { cruiseId: 'med', stopId: 'palermo' }]);
    await openCameraAndDie(picked('taken'));
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    expect(await save()).toMatchObject({ entry: [{ stopId: 'palermo' }], photo: [{ ownerType: 'journal' }] });
  });

  it('stores the photo with the stop that it was taken for', async () => {
    await open(NAPLES);
    await press('Add photos');
    await openCameraAndDie(picked('taken'));
    await screen.findByText('1 photo added.');
    expect((await storedRecords()).photo).toMatchObject([{ ownerType: 'stop', ownerId: 'naples' }]);
  });
});
