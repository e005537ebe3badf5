import { defineStrings } from '../../platform';

export const useText = defineStrings('uploads', {
  takePhoto: ['Take photo', 'फ़ोटो लें'],
  chooseFile: ['Choose file', 'फ़ाइल चुनें'],
  choosePicture: ['Choose picture', 'तस्वीर चुनें'],
  couldNotPick: ["Couldn't read that file. Try another", 'यह फ़ाइल पढ़ी नहीं जा सकी। दूसरी चुनें'],
  open: ['Open', 'खोलें'],
  openNamed: ['Open {{name}}', '{{name}} खोलें'],
  removeNamed: ['Remove {{name}}', '{{name}} हटाएँ'],
});
