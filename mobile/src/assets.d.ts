// Metro turns an imported asset into an id that expo-asset and expo-image understand.
declare module '*.png' {
    const asset: number;
    export default asset;
}
declare module '*.wasm' {
    const asset: number;
    export default asset;
}
declare module '*.txt' {
    const asset: number;
    export default asset;
}
