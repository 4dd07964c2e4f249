import 'expo-router/testing-library';

import { ScrollView, View } from 'react-native';

import './consoleGuard';

// The import above installs an inert Reanimated mock. The grid and the swipe need the real one.
jest.dontMock('react-native-reanimated');

// Jest has no layout engine, and LegendList renders no row until it has measured itself.
View.prototype.measure = (callback) => callback(0, 0, 390, 64, 0, 0);
ScrollView.prototype.measure = (callback) => callback(0, 0, 390, 1200, 0, 0);
