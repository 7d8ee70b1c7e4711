import { expect, test } from '@jest/globals';
import { pressButtons } from './support/actions';
import { CONNECT_DURATION_MS, launchApp } from './support/app';
import { expectText } from './support/assertions';
import { takeConsoleMessages } from './support/console';
import { advanceTime } from './support/time';

test('Try again starts the app after an unexpected error', async () => {
  await launchApp('unexpected-error');
  expectText('Something went wrong');
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('The unexpected-error scenario')]);

  await pressButtons('Try again');
  await advanceTime(CONNECT_DURATION_MS);

  expectText('Connected: Night Rider');
});
