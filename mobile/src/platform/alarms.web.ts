import { Vibration } from 'react-native';
import { VIBRATION, type Alarm, type AlarmOutcome } from './alarm';
import { CHIME_SAMPLE_RATE, CHIME_SECONDS, chimeSamples } from './chime';

let audio: AudioContext | undefined;

function wakeAudio(): AudioContext {
  audio ??= new AudioContext();
  void audio.resume();
  return audio;
}

/** A page cannot wake a locked phone. The tap that starts a timer does earn it the right to sound. */
export function scheduleAlarm(_alarm: Alarm): Promise<AlarmOutcome> {
  wakeAudio();
  return Promise.resolve('in-app-only');
}

export function cancelAlarm(_id: string): Promise<void> {
  return Promise.resolve();
}

/** Chimes and vibrates until the returned function is called. */
export function ring(): () => void {
  const context = wakeAudio();
  const samples = chimeSamples();
  const buffer = context.createBuffer(1, samples.length, CHIME_SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const chime = new AudioBufferSourceNode(context, { buffer, loop: true });
  chime.connect(context.destination);
  chime.start();

  Vibration.vibrate(VIBRATION);
  const vibrating = setInterval(() => Vibration.vibrate(VIBRATION), CHIME_SECONDS * 1000);
  return () => {
    chime.stop();
    clearInterval(vibrating);
    Vibration.cancel();
  };
}
