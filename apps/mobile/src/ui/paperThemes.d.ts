declare module 'react-native-paper/lib/module/styles/themes/v3/*';
