// A run of text inside a Text. The browser has a lighter one.
export {Text as default} from 'react-native';
