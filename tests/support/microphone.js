import { onNewDevice } from './device';

/** What a test sets up and observes of the phone's sound: shared by the audio and speech fakes. */
export const microphone = {};

onNewDevice(() =>
  Object.assign(microphone, {
    isAllowed: true,
    notificationsAllowed: true,
    isInCall: false,
    decibels: -20,
    recorders: new Set(),
    players: new Set(),
    mode: {},
  }),
);

const tellAll = (event, ...values) =>
  [...microphone.recorders, ...microphone.players].forEach((listener) => listener[event]?.(...values));

/** Lets the time of a script from ./sound pass. Whatever is recording hears it. */
export const speak = (script) => tellAll('onSound', script);

export function setInCall(isInCall) {
  microphone.isInCall = isInCall;
  tellAll(isInCall ? 'onCallBegan' : 'onCallEnded');
}

export function setLocked(isLocked) {
  tellAll(isLocked ? 'onBackground' : 'onForeground');
}

export const pressNotificationStop = () => tellAll('onNotificationStop');
