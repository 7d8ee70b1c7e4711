import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

export function expectText(text: string | RegExp): void {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp): void {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
