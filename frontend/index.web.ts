import 'expo-router/entry';
import './src/features/shell/quick-taps.web';
import './src/features/shell/shared-chunk.web';

// A browser fetches each route when it is needed. Naming these here puts them in the first script instead,
// so that a shift's first screen is drawn without waiting for one round trip per layout.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';
import './app/(tabs)/work';
