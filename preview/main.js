import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { name } from '../app.json';
// The phone's own entry: its storage and location libraries both have browser builds.
import '../index';
import { linking } from './linking';
import { guardStorage } from './storage';

guardStorage();
// On by default only on phones; without it, a tab that was left is still laid out and painted.
enableScreens();
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { linking },
});
