// First, because `uuid` and the recovery code both need `crypto.getRandomValues`.
import 'react-native-get-random-values';
// Hermes has no plural rules, and i18next needs them.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { createDeviceServices } from '@/services/device';
import { DatePicker } from '@/services/device/DatePicker';
import { listenForReminderTaps } from '@/services/device/reminderTaps';
import { logUncaughtErrors } from '@/services/device/uncaughtErrors';
import App from './App';
import { name as appName } from './app.json';

// Outside React: Android delivers a background tap before any screen exists.
listenForReminderTaps();

const services = createDeviceServices();
logUncaughtErrors(services.log);

function Root() {
  return <App services={services} DatePicker={DatePicker} />;
}

AppRegistry.registerComponent(appName, () => Root);
