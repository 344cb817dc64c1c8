import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StatusBar} from 'react-native';
import {colors} from '../constants/tokens';
import {useEntitlementRefresh} from '../hooks/useEntitlement';
import {SCREEN_TABLE} from './config/screenTable';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.stage},
};
const SCREEN_OPTIONS = {headerShown: false};
const DOCUMENT_TITLE = {enabled: false};

const ScreenStack = () => {
  useEntitlementRefresh();
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {SCREEN_TABLE.map(({id, component, options}) => (
          <Stack.Screen
            key={id}
            name={id}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
