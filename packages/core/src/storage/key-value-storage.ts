export type KeyValueStorage = {
  readAll(): Promise<readonly (readonly [key: string, value: string | null])[]>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};
