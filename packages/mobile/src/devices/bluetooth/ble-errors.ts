import { BleError, BleErrorCode } from 'react-native-ble-plx';

function getErrorCodeName({ errorCode }: BleError): string {
  return Object.entries(BleErrorCode).find(([, code]) => code === errorCode)?.[0] ?? String(errorCode);
}

/** Returns a plain Error whose message keeps the platform's status codes, which the library's message omits. */
export function translateBleError(error: unknown): Error {
  if (!(error instanceof BleError)) return error instanceof Error ? error : new Error(String(error));

  const { attErrorCode, androidErrorCode, iosErrorCode, reason } = error;
  const details = Object.entries({ attErrorCode, androidErrorCode, iosErrorCode, reason })
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return new Error([`${getErrorCodeName(error)}: ${error.message}`, ...details].join('; '), { cause: error });
}

/** For cancellations, which reject when there is nothing left to cancel. */
export function ignoreBleError(): void {}
