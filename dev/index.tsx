// The browser preview: the app with stand-ins for what only a phone can run.
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput, View } from 'react-native';

import { createApp } from '@/App';

import { API_URL } from './apiUrl';
import { DevPanel } from './DevPanel';
import { standIns } from './standIns';
import { readDirection } from './standIns/layoutDirection';

const MIN_PANEL_WIDTH = 760;

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

function createPreview() {
  const direction = readDirection();
  document.documentElement.dir = direction;
  document.documentElement.lang = direction === 'rtl' ? 'ar' : 'en';
  const App = createApp(API_URL, standIns);
  return function Preview() {
    return (
      <View style={{ flex: 1 }} {...{ dir: direction }}>
        <App />
      </View>
    );
  };
}

// A wide window shows the panel, with the app in a phone-sized frame.
registerRootComponent(window.innerWidth >= MIN_PANEL_WIDTH ? DevPanel : createPreview());
