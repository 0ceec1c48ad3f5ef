import { AppRegistry } from 'react-native';
import { name } from '../app.json';
// The phone's own entry: its storage and location libraries both have browser builds.
import '../index';

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
