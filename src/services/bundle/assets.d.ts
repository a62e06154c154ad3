declare module '*.pack' {
  const module: number;
  export default module;
}
declare module '*.ttf' {
  const module: number;
  export default module;
}
declare module '*.wav' {
  const module: number;
  export default module;
}
