import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/hooks/useServices';
import { createI18n } from '@/i18n';
import { Root } from '@/navigation/Root';
import { TapShield } from '@/screens/components/TapShield';
import type { Services } from '@/services';
import type { DatePicker } from '@/services/datePicker';
import { createStore } from '@/store';
import { start } from '@/store/lifeCycle/start';

interface Props {
  services: Services;
  DatePicker: DatePicker;
  /** Multiplies text sizes, for a host whose own text size React Native cannot see. */
  textScale?: number;
}

export default function App(props: Props): ReactNode {
  const [running] = useState(() => {
    const i18n = createI18n();
    const store = createStore(props.services, i18n);
    // Not in an effect, so that the database opens while the first frame is drawn.
    store.dispatch(start());
    const services = { ...props.services, DatePicker: props.DatePicker };
    return { i18n, store, services };
  });

  return (
    <ServicesContext value={running.services}>
      <Provider store={running.store}>
        <I18nextProvider i18n={running.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <TapShield>
              <Root textScale={props.textScale ?? 1} />
            </TapShield>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
