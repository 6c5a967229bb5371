const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { path: path.join(__dirname, '.env'), quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
