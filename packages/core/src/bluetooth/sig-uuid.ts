/** Expands a 16-bit Bluetooth SIG assigned number, such as 0x180d, to its lowercase 128-bit UUID. */
export function getBluetoothSigUuid(shortId: number): string {
  return `${shortId.toString(16).padStart(8, '0')}-0000-1000-8000-00805f9b34fb`;
}
