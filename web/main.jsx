import { AppRegistry } from 'react-native';
import App from '../App.jsx';
import { name } from '../app.json';
import './elements/elements.css';
import './page.css';
import { keepRowsInOrder } from './rowOrder.js';

keepRowsInOrder();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
