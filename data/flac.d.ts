declare module '*.flac' {
  /** The Metro module ID of the asset. */
  const moduleId: number;
  export default moduleId;
}
