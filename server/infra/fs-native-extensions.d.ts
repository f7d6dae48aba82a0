declare module "fs-native-extensions" {
  const locks: { tryLock(fileDescriptor: number): boolean };
  export default locks;
}
