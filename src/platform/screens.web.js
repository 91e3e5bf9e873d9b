import { enableScreens } from 'react-native-screens';

// Otherwise a keyboard can reach the tabs that are out of sight.
enableScreens();
