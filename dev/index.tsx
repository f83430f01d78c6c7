import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { EXPO_SERVICES } from '@/services/expo/services';
import { createBrowserServices } from './browserServices';
import { createRecorderInputStandIn } from './recorderInput';

const services =
  Platform.OS === 'web'
    ? createBrowserServices()
    : { ...EXPO_SERVICES, recorderInput: createRecorderInputStandIn('unavailable') };

registerRootComponent(() => <App services={services} />);
