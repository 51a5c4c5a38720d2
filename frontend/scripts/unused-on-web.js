// Metro bundles every module that a library's index names. These are left out of the web app's first script.
// The app's own imports of react-native go straight to each module, so only expo-router and FlashList,
// which load its index, could miss one.
const unusedByIndex = {
  'react-native-web/dist/index.js':
    /\/(Button|CheckBox|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar|Switch|Touchable\w*|\w+List)$/,
  'react-native-web/dist/vendor/react-native/Animated/Animated.js': /\/Animated\w+List$/,
  'react-i18next/dist/es/index.js': /Trans(WithoutContext)?\.js$/,
  'uuid/dist/esm-browser/index.js': /\/v[^7]\w*\.js$/,
};

const entries = Object.entries(unusedByIndex);

/** Whether the module that `importer` calls `name` can be left out. */
exports.isUnusedOnWeb = (importer, name) =>
  entries.some(([index, unused]) => importer.endsWith(index) && unused.test(name));
