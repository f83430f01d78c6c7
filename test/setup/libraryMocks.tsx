jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// The real module throws on import without its native part.
jest.mock('expo-video', () => jest.requireActual('../fakes/videoPlayer').fakeExpoVideo);

// The real modal animates with timers that outlive a test. This one opens and closes at once.
jest.mock('react-native-modal', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  const { BackHandler } = jest.requireActual('react-native');
  return function Modal({ isVisible, onBackButtonPress, onModalHide, children }) {
    const handleBackPress = useEffectEvent(() => {
      onBackButtonPress();
      return true;
    });
    const handleHide = useEffectEvent(onModalHide);
    useEffect(() => {
      if (!isVisible) return handleHide();
      return BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove;
    }, [isVisible]);
    return isVisible ? children : null;
  };
});

// The library's slide animation updates state from timers, outside act().
jest.mock('react-native-toast-message/lib/src/components/AnimatedContainer', () => ({
  AnimatedContainer: ({ children }) => children,
}));

// React Native's BackHandler has no mock that keeps its listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  const listeners = [];
  return {
    __esModule: true,
    default: {
      addEventListener(eventName, listener) {
        listeners.unshift(listener);
        return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
      },
      mockPressBack: () => listeners.some((listener) => listener()),
    },
  };
});
