import type { AudioFrame } from '../audio/audio-frame';
import type { Output } from '../output/output';
import { areBytesEqual } from './bytes';
import type { CommandQueue } from './command-queue';
import type { Command, Driver } from './protocol';
import type { CancelTimer, Timers } from './timers';

export type OutputSender = {
  /** Sends the settings that differ from the previous call; the first call sends all of them. */
  setOutput(output: Output): void;
  sendAudioFrame(frame: AudioFrame): void;
};

type Setting = { command: Command; cancelRepeat?: CancelTimer };

export function createOutputSender(driver: Driver, queue: CommandQueue, timers: Timers): OutputSender {
  const settings = new Map<string, Setting>();
  let lastAudio: { key: string; isBeat: boolean } | null = null;

  function isChanged({ key, bytes }: Command): boolean {
    const previous = settings.get(key);
    return !previous || !areBytesEqual(previous.command.bytes, bytes);
  }

  function storeSetting(command: Command) {
    const { key, repeatIntervalMs } = command;
    settings.get(key)?.cancelRepeat?.();
    const cancelRepeat = repeatIntervalMs
      ? timers.setInterval(() => queue.enqueue([command]), repeatIntervalMs)
      : undefined;
    settings.set(key, { command, cancelRepeat });
  }

  function removeEndedLiveSettings(commands: Command[]) {
    for (const [key, { command, cancelRepeat }] of settings) {
      if (command.priority !== 'live' || commands.some((current) => current.key === key)) continue;
      cancelRepeat?.();
      queue.cancel(key);
      settings.delete(key);
    }
  }

  return {
    setOutput(output) {
      const commands = driver.encodeOutput(output);
      removeEndedLiveSettings(commands);
      const changedCommands = commands.filter(isChanged);
      changedCommands.forEach(storeSetting);
      queue.enqueue(changedCommands);
    },
    sendAudioFrame(frame) {
      const replacesUnsentBeat = lastAudio !== null && lastAudio.isBeat && queue.isPending(lastAudio.key);
      const isBeat = frame.isBeat || replacesUnsentBeat;
      const command = driver.encodeAudioFrame({ ...frame, isBeat });
      lastAudio = { key: command.key, isBeat };
      queue.enqueue([command]);
    },
  };
}
