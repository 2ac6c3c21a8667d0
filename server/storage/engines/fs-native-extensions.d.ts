// Pinned at the last release that loads on Node 20, which ships no types.
declare module "fs-native-extensions" {
  export function tryLock(descriptor: number): boolean;
}
