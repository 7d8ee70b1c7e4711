import { format } from 'node:util';
import { jest } from '@jest/globals';

const messages: string[] = [];

export function captureConsoleMessages(): void {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
}

/** Returns the errors and warnings since the last call. Any that a test does not take fail it. */
export function takeConsoleMessages(): string[] {
  return messages.splice(0);
}
