import type { TestOutput } from '@seamlight/core';

export const TEST_NAMES: Record<TestOutput['pattern'], string> = {
  white: 'All white at 20%',
  zones: 'Zone by zone',
  chase: 'Index chase',
  range: 'Show on jacket',
};
