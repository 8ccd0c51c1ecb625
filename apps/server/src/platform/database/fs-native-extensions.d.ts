// Later versions ship their own types, but crash Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
