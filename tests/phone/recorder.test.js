// Also as @android: its recorder has another format, and other interruptions.
import fs from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { closeRecorder, pauseRecording, record, stopRecording } from '../../jobs/recording/recorder';
import { saveTypedText, typeTranscript } from '../../jobs/recording/transcriptText';
import { useOverlays } from '../../stores/overlays';
import { recordings, useRecorder } from '../../stores/recordings';
import { openApp, see, tap, type } from '../support/app';
import { device, diskPath, filesOnDisk, injectFault, powerOn } from '../support/device';
import { microphone, pressNotificationStop, setInCall, setLocked, speak } from '../support/microphone';
import { makeRecording, setAndroidVersion, storedTranscriptOf, wordsOf } from '../support/recordings';
import { restart } from '../support/restart';

const isAndroid = Platform.OS === 'android';
const onAndroid = isAndroid ? test : test.skip;
const onIos = isAndroid ? test.skip : test;

const phaseBecomes = (phase) => waitFor(() => expect(useRecorder.getState().phase).toBe(phase));
const toastTitle = () => useOverlays.getState().toast?.title;

async function startOnScreen() {
  await openApp();
  await tap('Record');
  await phaseBecomes('recording');
}

/** Nothing more reaches the disk, and the app starts afresh. */
async function killAndRestart() {
  injectFault('kill');
  await closeRecorder();
  await restart();
}

beforeEach(() => isAndroid && setAndroidVersion(34));
afterEach(() => act(closeRecorder));

describe('on screen', () => {
  test('records, pauses, resumes and stops; then plays, scrubs, renames, searches and deletes', async () => {
    await startOnScreen();
    speak(['lease', 'starts', 2]);
    await screen.findByLabelText('Time recorded 0:03');
    expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({ now: 70 });
    await tap('Pause');
    await see('Paused');
    speak(['rent']);
    await tap('Resume');
    await phaseBecomes('recording');
    speak(['monday']);
    await screen.findByLabelText('Time recorded 0:03');
    await tap('Stop');

    await tap('Play');
    await screen.findByRole('button', { name: 'Pause' });
    const [recording] = recordings.all();
    expect(recording).toMatchObject({ durationSec: 4, transcriptState: 'none', language: 'en-US' });
    expect(recording.title).toMatch(/^Recording \d{4}-\d\d-\d\d \d\d:\d\d$/);
    expect(recording.audioUri).toMatch(isAndroid ? /\.m4a$/ : /\.wav$/);
    expect(recording.sizeBytes).toBe(fs.statSync(diskPath(recording.audioUri)).size);
    expect(wordsOf(recording)).toEqual(['lease', 'starts', 'monday']);
    expect(filesOnDisk()).toEqual([recording.audioUri]);
    expect(microphone.recorders.size).toBe(0);
    await fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 2);
    await see('0:02');

    await type('Transcript', 'Ask about the deposit');
    await tap('Back');
    await tap(`Rename ${recording.title}`);
    await type('Title', ' Café viewing ');
    await tap('Save');
    await type('Search', 'nothing');
    await waitFor(() => expect(screen.queryByText('Café viewing')).toBeNull());
    await type('Search', 'cafe');
    await tap(/Café viewing.*Not transcribed/);
    await screen.findByDisplayValue('Ask about the deposit');
    await tap('Delete');
    await see('Delete “Café viewing”?');
    await tap('Delete');
    await waitFor(() => expect(filesOnDisk()).toEqual([]));
    expect(recordings.all()).toEqual([]);
  });

  test('a refused microphone offers Open Settings, and nothing is recorded', async () => {
    microphone.isAllowed = false;
    await openApp();
    await tap('Record');
    await see('Microphone access is off');
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    expect(filesOnDisk()).toEqual([]);
    microphone.isAllowed = true;
    await tap('Try again');
    await phaseBecomes('recording');
    await tap('Stop');
    await see('Nothing was recorded.');
    await see('No recordings yet');
    expect(filesOnDisk()).toEqual([]);
  });

  test('a call pauses playback, and a file that the player refuses is explained', async () => {
    await startOnScreen();
    speak(['lease']);
    await tap('Stop');
    await tap('Play');
    await screen.findByRole('button', { name: 'Pause' });
    setInCall(true);
    await screen.findByRole('button', { name: 'Play' });
    setInCall(false);
    fs.truncateSync(diskPath(recordings.all()[0].audioUri));
    await tap('Play');
    await see(/^This recording could not be played/);
  });

  onIos('a recording cannot start during a call, and starts after it', async () => {
    setInCall(true);
    await openApp();
    await tap('Record');
    await see(/^The microphone could not be started/);
    setInCall(false);
    await tap('Resume');
    await phaseBecomes('recording');
  });

  test('a call pauses the recording until Resume, and Back asks before stopping', async () => {
    await startOnScreen();
    speak(['lease']);
    await waitFor(() =>
      expect([...microphone.players].every((each) => each.currentStatus.playing)).toBe(true),
    );
    setInCall(true);
    await see('Paused by a call or another app. Tap Resume to carry on.');
    speak(['rent']);
    setInCall(false);
    speak(['paid']);
    await tap('Resume');
    await phaseBecomes('recording');
    speak(['starts']);
    await tap('Back');
    await tap('Cancel');
    speak(['monday']);
    await tap('Back');
    await tap('Stop and save');
    await see('Not transcribed');
    expect(wordsOf(recordings.all()[0])).toEqual(['lease', 'starts', 'monday']);
  });
});

describe('without a screen', () => {
  beforeEach(restart);

  test('recording carries on while the screen is locked, and a double tap does nothing twice', async () => {
    await Promise.all([record(), record()]);
    setLocked(true);
    speak(['lease']);
    setLocked(false);
    await Promise.all([pauseRecording(), pauseRecording(), record(), record()]);
    speak(['starts']);
    await Promise.all([stopRecording(), stopRecording()]);
    expect(recordings.all().map(wordsOf)).toEqual([['lease', 'starts']]);
  });

  test('it stops and saves at 2 hours of sound, across a pause', async () => {
    await record();
    speak([7190]);
    await pauseRecording();
    await record();
    speak([60]);
    await phaseBecomes('ended');
    expect(recordings.all()).toMatchObject([{ durationSec: 7200 }]);
    expect(toastTitle()).toBe('The recording reached 2 hours and was saved.');
  });

  test('a microphone that gives no signal is noticed', async () => {
    microphone.decibels = -160;
    await record();
    speak([6]);
    await waitFor(() => expect(useRecorder.getState().hearsNothing).toBe(true));
  });

  onAndroid('Stop in the notification saves once', async () => {
    await record();
    speak(['rent']);
    pressNotificationStop();
    await phaseBecomes('ended');
    expect(recordings.all().map(wordsOf)).toEqual([['rent']]);
  });

  onAndroid('without notifications it still records, and locking pauses', async () => {
    microphone.notificationsAllowed = false;
    await record();
    expect(useRecorder.getState()).toMatchObject({ phase: 'recording', worksWhileLocked: false });
    speak(['rent']);
    await pauseRecording();
    setLocked(true);
    setLocked(false);
    speak(['paid']);
    await stopRecording();
    expect(recordings.all().map(wordsOf)).toEqual([['rent']]);
  });

  test.each([false, true])(
    'after a kill, the sound is listed and plays (with a pause: %s)',
    async (pauses) => {
      await record();
      speak(['lease']);
      if (pauses) await pauseRecording().then(record);
      speak(['starts', 'monday']);
      await killAndRestart();
      expect(recordings.all().map(wordsOf)).toEqual([['lease', 'starts', 'monday']]);
      expect(filesOnDisk()).toEqual([recordings.all()[0].audioUri]);
      expect(toastTitle()).toBe('A recording that was cut off has been saved.');
    },
  );

  test('a kill or a failure at any step of saving loses and repeats nothing', async () => {
    for (const kind of ['kill', 'failure']) {
      for (let at = 0, struck = true; struck; at += 1) {
        await record();
        speak(['lease']);
        if (at % 2) await pauseRecording().then(record);
        speak(['starts']);
        injectFault(kind, at >> 1);
        await closeRecorder();
        struck = at % 2 === 0 || device.operations.length > at >> 1;
        await restart();
        const [recording, ...others] = recordings.all();
        expect([kind, at, recording?.durationSec, others]).toEqual([kind, at, 1, []]);
        expect(filesOnDisk()).toEqual([recording.audioUri]);
        expect(fs.statSync(diskPath(recording.audioUri)).size).toBeGreaterThan(isAndroid ? 5000 : 40960);
        await recordings.remove(recording.id);
      }
    }
  });

  test('a disk that fills up keeps the sound until there is room to list it', async () => {
    await record();
    speak(['lease']);
    injectFault('full');
    speak(['starts', 1, 'rent']);
    await phaseBecomes('unsaved');
    expect(useRecorder.getState().notice.message).toMatch(/sound is kept.*not enough free space/);
    powerOn();
    await stopRecording();
    expect(recordings.all().map(wordsOf)).toEqual([['lease', 'starts']]);
  });

  test('with no room to join its parts, each part is listed and plays', async () => {
    await record();
    speak(['lease']);
    await pauseRecording().then(record);
    speak(['starts']);
    const { writeSync } = fs;
    const onlySmallWrites = jest.spyOn(fs, 'writeSync').mockImplementation((descriptor, bytes, ...rest) => {
      if (bytes.length > 1000) throw new Error('ENOSPC');
      return writeSync(descriptor, bytes, ...rest);
    });
    await stopRecording();
    onlySmallWrites.mockRestore();
    expect(toastTitle()).toBe('There was no room to join the recording, so it is saved in 2 parts.');
    expect(recordings.all().map(wordsOf)).toEqual([['lease'], ['starts']]);
    expect(filesOnDisk()).toHaveLength(2);
  });

  test('a Recording whose record cannot be read is listed again, with its transcript', async () => {
    const { id, audioUri } = await makeRecording(['rent', 'paid']);
    typeTranscript(id, 'Rent paid');
    await saveTypedText(id);
    device.savedRecords.set(`recording:${id}`, '{"version":1,"rec');
    await restart();
    expect(recordings.all()).toMatchObject([{ id, audioUri, durationSec: 1, transcriptState: 'done' }]);
    expect(storedTranscriptOf(recordings.get(id))).toBe('Rent paid');
    expect([...device.savedRecords.values()]).toContain('{"version":1,"rec');
  });
});
