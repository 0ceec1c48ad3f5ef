import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { openStore } from './openStore';

// Made once, outside React: Android can remount the root while requests are running.
const store = openStore(AsyncStorage);

AppRegistry.registerComponent(name, () => () => createElement(App, { store }));
