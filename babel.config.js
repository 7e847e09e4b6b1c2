// Jest reads this file. Metro uses Expo's default preset for frontend/ and dev/.
module.exports = { presets: ['babel-preset-expo'] };
