import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { expect, test, vi } from 'vitest';
import { foregroundService } from '@/device/adapters/background';
import { secureKeystore } from '@/device/adapters/keystore';
import { expoPickers } from '@/device/adapters/pickers';
import { expoSealing } from '@/device/adapters/sealing';
import { expoSound } from '@/device/adapters/sound';
import { phoneSystem } from '@/device/adapters/system';
import { FakePhone } from '@/test/fakes/phone';
import { extensionFor } from '@/utils/fileNames';

test('keystore entries are readable while locked and stay on this phone', async () => {
  const call = vi.fn();
  const keystore = secureKeystore({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
    getItemAsync: call,
    setItemAsync: call,
    deleteItemAsync: call,
  });
  await Promise.all([keystore.get('a'), keystore.set('a', 'b'), keystore.remove('a')]);
  expect(call.mock.calls.map((given) => given.at(-1))).toEqual(Array(3).fill({ keychainAccessible: 7 }));
});

test('a key comes from getRandomValues', () => {
  expect(expoSealing({ getRandomValues: (bytes) => bytes.fill(9) }).newSeed()).toEqual(new Uint8Array(32).fill(9));
});

test.each([
  [32, 0],
  [33, 1],
])('the foreground service on API %i stays pending, whatever is said of notifications', async (api, prompts) => {
  const [service, request] = [{ start: vi.fn(async (run) => void run()), stop: vi.fn() }, vi.fn(async () => 'denied')];
  await foregroundService(service, { request }, api).hold();
  const [[task, options]] = service.start.mock.calls;
  expect([options.foregroundServiceType, request.mock.calls.length]).toEqual([['connectedDevice'], prompts]);
  expect(await Promise.race([task(), new Promise((resolve) => setImmediate(resolve, 'pending'))])).toBe('pending');
});

test('a photo is picked untouched, keeps its own format, and can be recovered', async () => {
  const launch = vi.fn(async () => ({ assets: [{ uri: 'file:///a', mimeType: 'image/heic', fileName: 'IMG.HEIC' }] }));
  const pickers = expoPickers({
    launchImageLibraryAsync: launch,
    getPendingResultAsync: launch,
    launchCameraAsync: async () => ({ assets: null }),
  });
  const { mime, name } = await pickers.pickPhoto();
  expect(launch.mock.calls[0][0]).toMatchObject({ quality: 1, allowsEditing: false });
  expect([mime, extensionFor(mime, name)]).toEqual(['image/heic', 'heic']);
  expect([await pickers.takePhoto(), (await pickers.recoverPhoto()).uri]).toEqual([null, 'file:///a']);
});

test('recording is allowed before the recorder is prepared, and a stop that failed gives no file', async () => {
  const steps = [];
  const useAudioRecorder = (_preset, onStatus) => ({
    uri: 'file:///broken.m4a',
    prepareToRecordAsync: () => steps.push('prepare'),
    record: () => steps.push('record'),
    stop: async () => onStatus({ isFinished: true, hasError: true }),
  });
  const library = {
    RecordingPresets: {},
    useAudioRecorder,
    setAudioModeAsync: (mode) => steps.push(mode.allowsRecording),
  };
  const { useRecorder } = expoSound(library, new FakePhone(), 'audio/mp4');
  const recorder = await new Promise((resolve) => {
    const Screen = () => resolve(useRecorder());
    renderToString(createElement(Screen));
  });
  await recorder.start();
  expect(steps).toEqual([true, 'prepare', 'record']);
  await expect(recorder.stop()).rejects.toThrow('Nothing was recorded');
});

test('one share sheet opens at a time, and a system prompt does not count as leaving', async () => {
  const [shareAsync, addEventListener, seen] = [vi.fn(async () => undefined), vi.fn(), []];
  const system = phoneSystem({ sharing: { shareAsync }, appState: { addEventListener } }, new FakePhone(null));
  await Promise.all([system.share({}), system.share({})]);
  expect(shareAsync).toHaveBeenCalledOnce();
  system.onVisibilityChange((isVisible) => seen.push(isVisible));
  ['inactive', 'background', 'active'].forEach(addEventListener.mock.calls[0][1]);
  expect(seen).toEqual([false, true]);
});
