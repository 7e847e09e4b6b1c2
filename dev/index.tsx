import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each module evaluates imports that only its own platform can load.
if (Platform.OS === 'web') require('./preview/register');
else require('./phone/register');
