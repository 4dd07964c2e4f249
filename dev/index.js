// A browser throws when it evaluates a native-only module, so only one side is loaded.
if (process.env.EXPO_OS === 'web') require('./browser/startInBrowser');
else require('./startOnPhone');
