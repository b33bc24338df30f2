// Tests without components need neither NativeWind nor worklets, which would load React Native.
module.exports = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
