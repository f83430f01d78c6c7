import { registerRootComponent } from 'expo';
import { LogBox, Platform } from 'react-native';
import { App } from '@/App';
import { EXPO_SERVICES } from '@/services/expo/services';
import { createBrowserServices } from './browserServices';
import { createRecorderInputStandIn } from './recorderInput';

// react-native-modal still calls InteractionManager, which is now a stub without effect.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const services =
  Platform.OS === 'web'
    ? createBrowserServices()
    : { ...EXPO_SERVICES, recorderInput: createRecorderInputStandIn('unavailable') };

registerRootComponent(() => <App services={services} />);
