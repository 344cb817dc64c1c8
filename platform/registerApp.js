import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import App from '../src/App.js';

export const registerApp = services => {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appConfig.name, () => Root);
};
